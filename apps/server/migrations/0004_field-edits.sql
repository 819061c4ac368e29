ALTER TABLE "conflicts" ADD COLUMN "lost_fields" text[];--> statement-breakpoint
ALTER TABLE "conflicts" ADD COLUMN "cause" text;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "edit_log" jsonb;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "edit_log" jsonb;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "edit_log" jsonb;--> statement-breakpoint
ALTER TABLE "group_expenses" ADD COLUMN "is_lost_deletion" boolean;