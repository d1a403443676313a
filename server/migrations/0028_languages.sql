ALTER TABLE "share_links" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "visitors" ADD COLUMN "language" text;