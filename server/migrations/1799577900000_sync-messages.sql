-- Up Migration

CREATE TABLE sync_messages (
  -- SHA-256 of the channel credential.
  channel_hash bytea NOT NULL,
  direction text NOT NULL CHECK (direction IN ('to-phone', 'to-desktop')),
  id uuid NOT NULL,
  ciphertext bytea NOT NULL,
  -- What the message counts against the byte limits. The minimum bounds the row count.
  charged_bytes integer NOT NULL GENERATED ALWAYS AS (
    greatest(octet_length(ciphertext), 1024)
  ) STORED,
  -- Keyed hash of the sender's address, for the limit per client.
  client_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (channel_hash, direction)
);
-- Ciphertext does not compress.
ALTER TABLE sync_messages ALTER COLUMN ciphertext SET STORAGE EXTERNAL;
CREATE INDEX ON sync_messages (client_hash);
CREATE INDEX ON sync_messages (expires_at);

-- The sum of charged_bytes, so that a write does not scan the table. Its row lock
-- also orders concurrent writes, which keeps both limits exact across instances.
CREATE TABLE sync_usage (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  charged_bytes bigint NOT NULL DEFAULT 0
);
INSERT INTO sync_usage DEFAULT VALUES;

CREATE FUNCTION update_sync_usage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sync_usage SET charged_bytes =
    charged_bytes + coalesce(NEW.charged_bytes, 0) - coalesce(OLD.charged_bytes, 0);
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_sync_usage
AFTER INSERT OR UPDATE OR DELETE ON sync_messages
FOR EACH ROW EXECUTE FUNCTION update_sync_usage();

-- Down Migration

DROP TABLE sync_usage, sync_messages;
DROP FUNCTION update_sync_usage;
