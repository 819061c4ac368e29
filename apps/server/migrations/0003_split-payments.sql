ALTER TABLE "document_items" ADD COLUMN "free_unit" text;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "free_per_unit" bigint;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "fee_paisa" bigint;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "mobile_paisa" bigint;