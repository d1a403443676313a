ALTER TYPE "public"."activity_kind" ADD VALUE 'pick';--> statement-breakpoint
ALTER TYPE "public"."client_action_type" ADD VALUE 'pick';--> statement-breakpoint
CREATE TABLE "gallery_lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gallery_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name_enc" "bytea" NOT NULL,
	"selection_min" integer,
	"selection_max" integer,
	"due_on" date,
	"is_together" boolean NOT NULL,
	"link_ids" uuid[],
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "client_mailboxes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"email" text NOT NULL,
	"is_stopped" boolean DEFAULT false NOT NULL,
	CONSTRAINT "client_mailboxes_email" UNIQUE("owner_id","email")
);
--> statement-breakpoint
CREATE TABLE "mailed_items" (
	"visitor_id" uuid NOT NULL,
	"key" text NOT NULL,
	"mailed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_items_visitor_id_key_pk" PRIMARY KEY("visitor_id","key")
);
--> statement-breakpoint
ALTER TABLE "activity_entries" ADD COLUMN "list_id" uuid;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "list_id" uuid;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "previous_id" uuid;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "is_superseded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "is_left_out" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "visitors" ADD COLUMN "left_session_hash" text;--> statement-breakpoint
ALTER TABLE "gallery_lists" ADD CONSTRAINT "gallery_lists_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_mailboxes" ADD CONSTRAINT "client_mailboxes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_items" ADD CONSTRAINT "mailed_items_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "gallery_lists_gallery_id_index" ON "gallery_lists" USING btree ("gallery_id");--> statement-breakpoint
CREATE INDEX "gallery_lists_due_on_index" ON "gallery_lists" USING btree ("due_on");--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_list_id_gallery_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."gallery_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_actions" ADD CONSTRAINT "client_actions_list_id_gallery_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."gallery_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_entries_list_id_index" ON "activity_entries" USING btree ("list_id") WHERE "activity_entries"."list_id" is not null;--> statement-breakpoint
CREATE INDEX "client_actions_list_id_type_index" ON "client_actions" USING btree ("list_id","type") WHERE "client_actions"."list_id" is not null;