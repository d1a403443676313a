CREATE TABLE "pending_changes" (
	"workspace_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"row_id" uuid NOT NULL,
	"private_to" uuid
);
--> statement-breakpoint
CREATE TABLE "row_changes" (
	"workspace_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"row_id" uuid NOT NULL,
	"private_to" uuid,
	"number" bigserial NOT NULL,
	"numbered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "row_changes_workspace_id_kind_row_id_pk" PRIMARY KEY("workspace_id","kind","row_id")
);
--> statement-breakpoint
DROP INDEX "galleries_workspace_id_index";--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "workspace_id" uuid;--> statement-breakpoint
UPDATE "share_links" SET "workspace_id" = "shares"."workspace_id" FROM "shares" WHERE "shares"."id" = "share_links"."share_id";--> statement-breakpoint
ALTER TABLE "share_links" ALTER COLUMN "workspace_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "rows_forgotten_up_to" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_changes" ADD CONSTRAINT "pending_changes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "row_changes" ADD CONSTRAINT "row_changes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pending_changes_workspace_id_index" ON "pending_changes" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "row_changes_workspace_id_number_index" ON "row_changes" USING btree ("workspace_id","number");--> statement-breakpoint
CREATE INDEX "row_changes_numbered_at_index" ON "row_changes" USING btree ("numbered_at");--> statement-breakpoint
CREATE INDEX "activity_entries_workspace_id_subject_id_index" ON "activity_entries" USING btree ("workspace_id","subject_id");--> statement-breakpoint
CREATE INDEX "galleries_workspace_id_updated_at_id_index" ON "galleries" USING btree ("workspace_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "share_links_workspace_id_created_at_id_index" ON "share_links" USING btree ("workspace_id","created_at","id");