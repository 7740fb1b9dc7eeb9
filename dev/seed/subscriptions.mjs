import { addMonths } from 'date-fns';

/**
 * Gives the stand-in `store`, whose ledger is only in memory, the database's subscriptions. The
 * practice's owner gets a yearly one if they have none.
 */
export async function seedSubscriptions({ pool, store }, { users }) {
	const { rows } = await pool.query(
		`SELECT store, purchase_id AS "purchaseId", user_id AS "accountId", plan,
			expires_at AS "expiresAt",
			CASE WHEN status = 'active' AND NOT will_renew THEN 'cancelled' ELSE status END AS state
		FROM subscriptions`,
	);
	const missingRows = rows.filter(({ purchaseId }) => !store.ledger.findPurchase(purchaseId));
	for (const row of missingRows) store.ledger.addPurchase({ ...row, isFinished: true });
	if (rows.some(({ accountId }) => accountId === users.owner.id)) return;

	const purchase = store.ledger.addPurchase({
		store: 'apple',
		accountId: users.owner.id,
		plan: 'yearly',
		expiresAt: addMonths(new Date(), 5),
		isFinished: true,
	});
	await store.sendNotification(purchase);
}
