CREATE TABLE "presets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"presets_enc" "bytea" NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "presets" ADD CONSTRAINT "presets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;