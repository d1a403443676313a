ALTER TABLE "emailed_codes" ADD COLUMN "form_id" uuid;--> statement-breakpoint
ALTER TABLE "emailed_codes" ADD COLUMN "used_by" text;--> statement-breakpoint
ALTER TABLE "teammates" ADD COLUMN "form_id" uuid;