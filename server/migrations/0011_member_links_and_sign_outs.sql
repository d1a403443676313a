ALTER TABLE "sessions" ADD COLUMN "sign_out_hash" text;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "recipients_added_by" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "is_replacement_approved" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_signOutHash_unique" UNIQUE("sign_out_hash");--> statement-breakpoint
-- Opening an invitation used to reserve it for that account.
UPDATE "teammates" SET "member_id" = NULL WHERE "owner_key_pin" IS NULL;
