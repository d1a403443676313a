ALTER TABLE "teammates" ADD COLUMN "accepted_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "files_awaiting_originals" ON "files" USING btree ("workspace_id") WHERE "files"."original_on" is not null;--> statement-breakpoint
-- Release 1.0 kept no record of what had been dealt with, so all but its last 30 days is dismissed.
INSERT INTO "dismissals" ("workspace_id", "id", "up_to")
SELECT "id", "id", now() - interval '30 days' FROM "workspaces";
