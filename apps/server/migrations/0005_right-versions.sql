ALTER TABLE "documents" ADD COLUMN "corrected_by_id" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "posted_paisa" bigint;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "before" jsonb;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "after" jsonb;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "lacks_original" boolean;