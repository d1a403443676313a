CREATE TABLE "received_releases" (
	"user_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	CONSTRAINT "received_releases_user_id_request_id_pk" PRIMARY KEY("user_id","request_id")
);
--> statement-breakpoint
ALTER TABLE "received_releases" ADD CONSTRAINT "received_releases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;