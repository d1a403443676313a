CREATE TABLE "watermarks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"settings_enc" "bytea" NOT NULL,
	"uses_logo" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "watermarks" ADD CONSTRAINT "watermarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;