CREATE TABLE "installation" (
	"store_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"has_store" boolean DEFAULT false NOT NULL,
	"restored_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "journal" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid,
	"user_id" uuid,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"value" jsonb,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_granted_pro" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "is_paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "file_objects" ADD COLUMN "checksum" bigint;--> statement-breakpoint
ALTER TABLE "file_objects" ADD COLUMN "checked_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL;--> statement-breakpoint
ALTER TABLE "file_objects" ADD COLUMN "damage" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "is_paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "restored_key_version" integer;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "journal_workspace_id_changed_at_id_index" ON "journal" USING btree ("workspace_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "journal_user_id_changed_at_id_index" ON "journal" USING btree ("user_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "file_objects_checked_at_index" ON "file_objects" USING btree ("checked_at") WHERE "file_objects"."committed";--> statement-breakpoint
CREATE INDEX "file_objects_damage_index" ON "file_objects" USING btree ("damage") WHERE "file_objects"."damage" is not null;--> statement-breakpoint
INSERT INTO "installation" DEFAULT VALUES;--> statement-breakpoint
-- Release 1.0 had operators grant Pro by setting the plan.
UPDATE "users" SET "has_granted_pro" = true
WHERE "plan" = 'pro' AND NOT EXISTS (SELECT FROM "subscriptions" WHERE "user_id" = "users"."id");--> statement-breakpoint
-- `keeper` is a workspace or an account. If it is being deleted, nothing is written.
CREATE FUNCTION write_journal(keeper uuid, kind text, subject uuid, value jsonb, place text DEFAULT '')
RETURNS void LANGUAGE sql AS $$
  INSERT INTO public.journal (id, workspace_id, user_id, kind, subject_id, value, changed_at)
  SELECT left(encode(sha256(concat(keeper, kind, subject, place)::bytea), 'hex'), 32)::uuid,
    workspace_id, user_id, kind, subject, value, clock_timestamp()
  FROM (
    SELECT id, NULL::uuid FROM public.workspaces WHERE id = keeper
    UNION ALL SELECT NULL, id FROM public.users WHERE id = keeper
  ) AS found (workspace_id, user_id)
  WHERE current_setting('glassine.replaying', true) IS DISTINCT FROM 'on'
  ON CONFLICT (id) DO UPDATE
  SET value = excluded.value,
    changed_at = greatest(excluded.changed_at, journal.changed_at + interval '1 millisecond')
  WHERE journal.value IS DISTINCT FROM excluded.value
$$;--> statement-breakpoint
-- Its arguments are the entry's kind, the columns of its keeper and its subject, and those to record.
CREATE FUNCTION journal_row() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed jsonb := to_jsonb(coalesce(NEW, OLD));
BEGIN
  PERFORM public.write_journal(
    (changed ->> TG_ARGV[1])::uuid, TG_ARGV[0], (changed ->> TG_ARGV[2])::uuid,
    (SELECT jsonb_object_agg(name, changed -> name) FROM unnest(TG_ARGV[3:]) AS name));
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION journal_hiding() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM public.write_journal(
    galleries.workspace_id, 'hiding', item.item_id,
    jsonb_build_object('gallery_id', galleries.id, 'hiders', array(
      SELECT jsonb_build_object('hider_id', hider_id, 'is_studio', is_studio)
      FROM public.hidden_items WHERE (gallery_id, item_id) = (item.gallery_id, item.item_id)
      ORDER BY is_studio DESC, hidden_at, hider_id LIMIT 10)),
    galleries.id::text)
  FROM (SELECT DISTINCT gallery_id, item_id FROM changed) AS item
  JOIN public.galleries ON galleries.id = item.gallery_id
  ORDER BY item.item_id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION journal_rotation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM public.write_journal(
    NEW.workspace_id, 'rotation', NEW.workspace_id, jsonb_build_object('version', NEW.version),
    encode(NEW.previous_key_wrapped, 'hex'));
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER journal_rotation AFTER INSERT ON "workspace_keys"
FOR EACH ROW WHEN (NEW.version > 1) EXECUTE FUNCTION journal_rotation();--> statement-breakpoint
CREATE TRIGGER journal_hide AFTER INSERT ON "hidden_items" REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION journal_hiding();--> statement-breakpoint
CREATE TRIGGER journal_unhide AFTER DELETE ON "hidden_items" REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION journal_hiding();--> statement-breakpoint
CREATE TRIGGER journal_revocation AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.revoked_at IS DISTINCT FROM NEW.revoked_at)
EXECUTE FUNCTION journal_row('revocation', 'workspace_id', 'id', 'revoked_at');--> statement-breakpoint
CREATE TRIGGER journal_rights AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.rights <> NEW.rights)
EXECUTE FUNCTION journal_row('rights', 'workspace_id', 'id', 'rights');--> statement-breakpoint
CREATE TRIGGER journal_recipients AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.recipients <> NEW.recipients)
EXECUTE FUNCTION journal_row('recipients', 'workspace_id', 'id', 'recipients');--> statement-breakpoint
CREATE TRIGGER journal_expiry AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.expires_at IS DISTINCT FROM NEW.expires_at)
EXECUTE FUNCTION journal_row('expiry', 'workspace_id', 'id', 'expires_at');--> statement-breakpoint
CREATE TRIGGER journal_passcode AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.passcode_hash IS DISTINCT FROM NEW.passcode_hash)
EXECUTE FUNCTION journal_row('passcode', 'workspace_id', 'id', 'passcode_hash');--> statement-breakpoint
CREATE TRIGGER journal_deletion AFTER DELETE ON "share_links"
FOR EACH ROW WHEN (NOT OLD.is_preview)
EXECUTE FUNCTION journal_row('linkDeletion', 'workspace_id', 'id');--> statement-breakpoint
CREATE TRIGGER journal_publishing AFTER UPDATE ON "galleries"
FOR EACH ROW WHEN (OLD.published_at IS DISTINCT FROM NEW.published_at)
EXECUTE FUNCTION journal_row('publishing', 'workspace_id', 'id', 'published_at');--> statement-breakpoint
CREATE TRIGGER journal_closing AFTER UPDATE ON "file_requests"
FOR EACH ROW WHEN (OLD.status <> NEW.status AND NEW.status::text = 'expired')
EXECUTE FUNCTION journal_row('closing', 'workspace_id', 'id');--> statement-breakpoint
CREATE TRIGGER journal_cancellation AFTER UPDATE ON "signature_requests"
FOR EACH ROW WHEN (OLD.status <> NEW.status AND NEW.status::text = 'cancelled')
EXECUTE FUNCTION journal_row('cancellation', 'workspace_id', 'id');--> statement-breakpoint
CREATE TRIGGER journal_membership AFTER UPDATE ON "memberships"
FOR EACH ROW WHEN (OLD.role <> NEW.role OR OLD.removed_at IS DISTINCT FROM NEW.removed_at)
EXECUTE FUNCTION journal_row('membership', 'workspace_id', 'user_id', 'role', 'removed_at');--> statement-breakpoint
CREATE TRIGGER journal_removal AFTER DELETE ON "teammates"
FOR EACH ROW EXECUTE FUNCTION journal_row('removal', 'owner_id', 'id');--> statement-breakpoint
CREATE TRIGGER journal_sign_out AFTER DELETE ON "sessions"
FOR EACH ROW WHEN (OLD.unlocked_at IS NOT NULL AND OLD.expires_at > now())
EXECUTE FUNCTION journal_row('signOut', 'user_id', 'id');
