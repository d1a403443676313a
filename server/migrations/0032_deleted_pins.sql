ALTER TYPE "public"."client_action_type" ADD VALUE 'deletedPin';--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "pin" integer;