ALTER TABLE "file_requests" ADD COLUMN "received_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "guessed_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "file_requests" SET "received_bytes" = (
	SELECT coalesce(sum("charged_bytes"), 0) FROM "dropped_files" JOIN "files" ON "files"."id" = "file_id"
	WHERE "request_id" = "file_requests"."id" AND "received_at" IS NOT NULL
);
