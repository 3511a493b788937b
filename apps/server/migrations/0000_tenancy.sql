-- Tenants' transactions run as this role. It owns no table, so row-level security binds it.
DO $$ BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'traffic_tenant') THEN
    CREATE ROLE traffic_tenant NOLOGIN;
  END IF;
  IF NOT pg_has_role('traffic_tenant', CASE WHEN current_setting('server_version_num')::int >= 160000 THEN 'SET' ELSE 'MEMBER' END) THEN
    GRANT traffic_tenant TO CURRENT_USER;
  END IF;
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO traffic_tenant;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO traffic_tenant;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT USAGE ON SEQUENCES TO traffic_tenant;
--> statement-breakpoint
-- Runs just before each commit, so a process that has lost a tenant can no longer write to it.
CREATE FUNCTION require_lease(tenant uuid, held_epoch bigint) RETURNS void LANGUAGE plpgsql AS $$ BEGIN
  IF NOT EXISTS (SELECT FROM leases WHERE tenant_id = tenant AND epoch = held_epoch) THEN
    RAISE EXCEPTION 'The lease has passed to another process' USING ERRCODE = 'TL001';
  END IF;
END $$;
