-- Up Migration

-- Every subject and *_hash column is a keyed hash in hexadecimal; see KeyedHasher.

CREATE TABLE trials (
  subject text PRIMARY KEY,
  ends_at timestamptz NOT NULL
);

CREATE TABLE usage_counters (
  subject text NOT NULL,
  -- What is counted, and in which period: 'questions:2027-01', 'model_attempts:2027-01-10'.
  name text NOT NULL,
  used_count integer NOT NULL CHECK (used_count >= 0),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject, name)
);

CREATE TABLE family_plans (
  owner_subject text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE family_seats (
  owner_subject text NOT NULL REFERENCES family_plans ON DELETE CASCADE,
  seat_index integer NOT NULL,
  invitation_hash text NOT NULL UNIQUE,
  -- NULL until the invitation is redeemed.
  member_hash text UNIQUE,
  PRIMARY KEY (owner_subject, seat_index)
);

-- Down Migration

DROP TABLE family_seats, family_plans, usage_counters, trials;
