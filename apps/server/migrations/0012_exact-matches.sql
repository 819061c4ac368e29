ALTER TABLE "document_items" ADD COLUMN "factor_per" bigint;--> statement-breakpoint
ALTER TABLE "mappings" ADD COLUMN "factor_per" bigint;--> statement-breakpoint
ALTER TABLE "mappings" ADD COLUMN "cleared" boolean;