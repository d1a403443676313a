ALTER TYPE "public"."activity_kind" ADD VALUE 'guestHearts';--> statement-breakpoint
CREATE TABLE "guest_links" (
	"link_id" uuid NOT NULL,
	"guest_link_id" uuid NOT NULL,
	"secret_enc" "bytea",
	CONSTRAINT "guest_links_link_id_guest_link_id_pk" PRIMARY KEY("link_id","guest_link_id")
);
--> statement-breakpoint
CREATE TABLE "hidden_items" (
	"gallery_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"hider_id" uuid NOT NULL,
	"is_studio" boolean NOT NULL,
	"hidden_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hidden_items_gallery_id_item_id_hider_id_pk" PRIMARY KEY("gallery_id","item_id","hider_id")
);
--> statement-breakpoint
ALTER TABLE "activity_entries" ADD COLUMN "link_id" uuid;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD COLUMN "people" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "is_guest" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "sealed_name" jsonb;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "previewed_id" uuid;--> statement-breakpoint
ALTER TABLE "guest_links" ADD CONSTRAINT "guest_links_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_links" ADD CONSTRAINT "guest_links_guest_link_id_share_links_id_fk" FOREIGN KEY ("guest_link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_items" ADD CONSTRAINT "hidden_items_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "guest_links_link_id_index" ON "guest_links" USING btree ("link_id") WHERE "guest_links"."secret_enc" is not null;--> statement-breakpoint
CREATE INDEX "guest_links_guest_link_id_index" ON "guest_links" USING btree ("guest_link_id");--> statement-breakpoint
CREATE INDEX "hidden_items_hider_id_index" ON "hidden_items" USING btree ("hider_id");--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_entries_link_id_kind_index" ON "activity_entries" USING btree ("link_id","kind");--> statement-breakpoint
CREATE INDEX "uncounted_guest_hearts" ON "client_actions" USING btree ("link_id") WHERE "client_actions"."is_guest" and "client_actions"."entry_id" is null;--> statement-breakpoint
CREATE INDEX "clients_of_gallery" ON "client_actions" USING btree ("gallery_id","visitor_id") WHERE not "client_actions"."is_guest";--> statement-breakpoint
UPDATE "activity_entries" entry SET "link_id" = made."link_id"
FROM (
	SELECT "entry_id", "link_id" FROM "client_actions"
	UNION ALL SELECT "id", "link_id" FROM "link_opens"
) made
WHERE made."entry_id" = entry."id";
