ALTER TABLE "signature_requests" ADD COLUMN "in_order" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD COLUMN "attached_to" uuid;--> statement-breakpoint
ALTER TABLE "signature_templates" ADD COLUMN "revision" uuid;