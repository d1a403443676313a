CREATE TABLE "coming_files" (
	"gallery_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"sections" jsonb NOT NULL,
	"lapses_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coming_files_gallery_id_batch_id_pk" PRIMARY KEY("gallery_id","batch_id")
);
--> statement-breakpoint
ALTER TABLE "coming_files" ADD CONSTRAINT "coming_files_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coming_files" ADD CONSTRAINT "coming_files_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "coming_files_session_id_index" ON "coming_files" USING btree ("session_id");