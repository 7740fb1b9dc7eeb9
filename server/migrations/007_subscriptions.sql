-- Up Migration

-- One row per store subscription, as last read from the store. A user can have several.
CREATE TABLE subscriptions (
	store text NOT NULL CHECK (store IN ('apple', 'google')),
	-- Apple's original transaction id, or Google's purchase token.
	purchase_id text NOT NULL,
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	plan text NOT NULL CHECK (plan IN ('monthly', 'yearly')),
	status text NOT NULL CHECK (status IN ('active', 'grace', 'expired')),
	-- In the grace status, the end of the grace period.
	expires_at timestamptz NOT NULL,
	will_renew boolean NOT NULL,
	-- Google refunds a purchase that is not acknowledged within 3 days.
	needs_acknowledgement boolean NOT NULL,
	checked_at timestamptz NOT NULL,
	PRIMARY KEY (store, purchase_id)
);

CREATE INDEX subscriptions_user_id_index ON subscriptions (user_id);

-- A store can renew at the very end of the period, so a subscription that is set to renew lasts one
-- more day unless the store reports otherwise.
CREATE VIEW premium_users AS
SELECT user_id, max(premium_until) AS premium_until
FROM subscriptions, LATERAL (
	SELECT CASE
		WHEN status = 'active' AND will_renew THEN expires_at + interval '24 hours'
		ELSE expires_at
	END AS premium_until
) AS entitlement
WHERE status IN ('active', 'grace') AND premium_until > now()
GROUP BY user_id;

-- Down Migration

DROP VIEW premium_users;
DROP TABLE subscriptions;
