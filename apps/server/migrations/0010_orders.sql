ALTER TABLE "proposals" DROP CONSTRAINT "proposal_status";--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "order_id" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "known_delivery_ids" uuid[];--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "due_on" date;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "is_closed" boolean;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "promised_in_link_id" uuid;--> statement-breakpoint
ALTER TABLE "proposal_events" ADD COLUMN "is_accepting" boolean;--> statement-breakpoint
ALTER TABLE "proposal_events" ADD COLUMN "due_on" date;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "acceptance" jsonb;--> statement-breakpoint
CREATE INDEX "documents_owner_id_order_id_index" ON "documents" USING btree ("owner_id","order_id") WHERE "documents"."order_id" is not null;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposal_status" CHECK ("proposals"."status" in ('sent', 'changeRequested', 'accepted', 'promised', 'rejected', 'cancelled'));