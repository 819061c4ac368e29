ALTER TABLE "document_items" DROP COLUMN "cost_paisa";--> statement-breakpoint
UPDATE "document_items" SET "unit_cost_paisa" = NULL FROM "documents"
WHERE ("documents"."owner_id", "documents"."id") = ("document_items"."owner_id", "document_items"."parent_id")
	AND "documents"."kind" <> 'count' AND "document_items"."unit_cost_paisa" IS NOT NULL;
