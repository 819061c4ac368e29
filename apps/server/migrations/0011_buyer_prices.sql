ALTER TABLE "contacts" ADD COLUMN "price_list" text;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "own_prices" jsonb;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "credit_limit_paisa" bigint;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "address" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "shop_phone" text;--> statement-breakpoint
ALTER TABLE "statement_links" ADD COLUMN "shows_due" boolean;