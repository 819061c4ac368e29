ALTER TABLE "documents" ADD COLUMN "pays_for_id" uuid;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "duplicates" jsonb;