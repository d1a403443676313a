ALTER TYPE "public"."activity_kind" ADD VALUE 'timeToSendAsked';--> statement-breakpoint
ALTER TYPE "public"."activity_kind" ADD VALUE 'timeToSignAsked';--> statement-breakpoint
ALTER TABLE "workspace_brand_keys" ADD COLUMN "wrapped_studio_key" "bytea";