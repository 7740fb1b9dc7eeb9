/** Returns whether the user has an active or grace subscription that has not expired. */
export async function hasPremium(database, userId) {
	const { rowCount } = await database.query('SELECT FROM premium_users WHERE user_id = $1', [
		userId,
	]);
	return rowCount > 0;
}

/** Returns the subscription that gives the user Premium longest, or else the latest one, or null. */
export async function findSubscription(database, userId) {
	const { rows } = await database.query(
		`SELECT store, plan, CASE WHEN premium_until IS NULL THEN 'expired' ELSE status END AS status,
			expires_at AS "expiresAt", will_renew AS "willRenew", premium_until AS "premiumUntil"
		FROM subscriptions LEFT JOIN premium_users USING (user_id)
		WHERE user_id = $1
		ORDER BY subscriptions.status = 'expired', expires_at DESC, purchase_id
		LIMIT 1`,
		[userId],
	);
	return rows[0] ?? null;
}

/** Does nothing if the row has a later `checkedAt`: concurrent store reads finish in any order. */
export async function upsertSubscription(database, subscription) {
	const {
		store,
		purchaseId,
		userId,
		plan,
		status,
		expiresAt,
		willRenew,
		needsAcknowledgement,
		checkedAt,
	} = subscription;
	await database.query(
		`INSERT INTO subscriptions (
			store, purchase_id, user_id, plan, status, expires_at, will_renew, needs_acknowledgement,
			checked_at
		)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (store, purchase_id) DO UPDATE
		SET user_id = $3, plan = $4, status = $5, expires_at = $6, will_renew = $7,
			needs_acknowledgement = $8, checked_at = $9
		WHERE subscriptions.checked_at <= $9`,
		[
			store,
			purchaseId,
			userId,
			plan,
			status,
			expiresAt,
			willRenew,
			needsAcknowledgement,
			checkedAt,
		],
	);
}

/** Returns the id of the user who has one of `purchaseIds`, or null. */
export async function findSubscriberId(database, store, purchaseIds) {
	const { rows } = await database.query(
		'SELECT user_id FROM subscriptions WHERE store = $1 AND purchase_id = ANY($2)',
		[store, purchaseIds],
	);
	return rows[0]?.user_id ?? null;
}

export async function deleteSubscription(database, store, purchaseId) {
	await database.query('DELETE FROM subscriptions WHERE store = $1 AND purchase_id = $2', [
		store,
		purchaseId,
	]);
}

/**
 * Returns first the purchases that are unacknowledged or at the end of their period, and then those
 * not read for a day. The stores retry a failed payment for up to 60 days.
 */
export async function listDuePurchaseIds(database, { store, now, limit }) {
	const { rows } = await database.query(
		`SELECT purchase_id
		FROM subscriptions, LATERAL (
			SELECT needs_acknowledgement OR (
				status <> 'expired'
				AND expires_at BETWEEN $2::timestamptz - interval '24 hours' AND $2 + interval '1 hour'
			) AS is_urgent
		) AS urgency
		WHERE store = $1 AND expires_at > $2 - interval '60 days'
			AND (is_urgent OR checked_at < $2 - interval '24 hours')
		ORDER BY is_urgent DESC, checked_at
		LIMIT $3`,
		[store, now, limit],
	);
	return rows.map((row) => row.purchase_id);
}

export async function markSubscriptionChecked(database, { store, purchaseId, now }) {
	await database.query(
		`UPDATE subscriptions SET checked_at = greatest(checked_at, $3)
		WHERE store = $1 AND purchase_id = $2`,
		[store, purchaseId, now],
	);
}
