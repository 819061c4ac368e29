ALTER TABLE "document_items" ADD COLUMN "expires_on" date;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "expiry_shares" jsonb;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "shelf_life_days" integer;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "low_stock_off" boolean;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "has_expiry" boolean;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "shelf_life_days" integer;