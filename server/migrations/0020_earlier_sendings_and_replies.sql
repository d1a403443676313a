-- A client who sent a selection again has one that stands: a locked one, or else the newest.
UPDATE "client_actions" SET "previous_id" = sent."previous_id", "is_superseded" = sent."is_superseded"
FROM (
	SELECT "id", lag("id") OVER theirs AS "previous_id", lead("id") OVER theirs IS NOT NULL AS "is_superseded"
	FROM "client_actions" WHERE "type" = 'selection' AND "list_id" IS NULL
	WINDOW theirs AS (PARTITION BY "visitor_id" ORDER BY "reopened_at" IS NULL, "sequence")
) sent
WHERE "client_actions"."id" = sent."id";--> statement-breakpoint
-- Release 1.0 kept no marks for clients. A reply is no news to one who has been back since.
INSERT INTO "seen_items" ("visitor_id", "item_id")
SELECT "visitor_id", "id" FROM "client_actions" reply
WHERE "replied_by" IS NOT NULL AND EXISTS (
	SELECT FROM "link_opens" WHERE "visitor_id" = reply."visitor_id" AND "opened_at" > reply."created_at"
)
ON CONFLICT DO NOTHING;
