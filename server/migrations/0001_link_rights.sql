ALTER TABLE "share_links" ADD COLUMN "rights" jsonb;--> statement-breakpoint
UPDATE "share_links" SET "rights" = jsonb_build_object(
	'downloads', CASE WHEN "allow_download" THEN 'originals' ELSE 'none' END,
	'wholeFiles', true, 'hearts', true, 'comments', true, 'selections', true
);--> statement-breakpoint
ALTER TABLE "share_links" ALTER COLUMN "rights" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" drop column "allow_download";--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "allow_download" boolean GENERATED ALWAYS AS (rights ->> 'downloads' = 'originals') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "link_id" uuid;--> statement-breakpoint
-- An earlier action's link is known only if its client has used no other.
UPDATE "client_actions" SET "link_id" = "used"."link_id"
FROM (
	SELECT "visitor_id", (array_agg("link_id"))[1] AS "link_id" FROM "visitor_sessions"
	GROUP BY "visitor_id" HAVING count(DISTINCT "link_id") = 1
) AS "used"
WHERE "used"."visitor_id" = "client_actions"."visitor_id";--> statement-breakpoint
ALTER TABLE "client_actions" ADD CONSTRAINT "client_actions_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "client_actions_link_id_index" ON "client_actions" USING btree ("link_id");
