CREATE TABLE "settled_grants" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"change_number" bigint NOT NULL,
	"row_number" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "settled_grants" ADD CONSTRAINT "settled_grants_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shares_workspace_id_index" ON "shares" USING btree ("workspace_id") WHERE "shares"."brand_key_wrapped" is null;