ALTER TABLE "products" ADD COLUMN "former_names" text[];--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "removed" boolean;