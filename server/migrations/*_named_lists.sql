--> statement-breakpoint
UPDATE "client_actions" SET "previous_id" = sent."previous_id", "is_superseded" = sent."is_superseded"
FROM (
  SELECT "id", lag("id") OVER theirs AS "previous_id", lead("id") OVER theirs IS NOT NULL AS "is_superseded"
  FROM "client_actions" WHERE "type" = 'selection'
  WINDOW theirs AS (PARTITION BY "visitor_id" ORDER BY "sequence")
) sent
WHERE "client_actions"."id" = sent."id";
