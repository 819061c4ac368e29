ALTER TABLE "products" ADD COLUMN "former_names" text[];--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "removed" boolean;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "free_unit" text;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "free_per_unit" bigint;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "fee_paisa" bigint;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "mobile_paisa" bigint;--> statement-breakpoint
ALTER TABLE "conflicts" ADD COLUMN "lost_fields" text[];--> statement-breakpoint
ALTER TABLE "conflicts" ADD COLUMN "cause" text;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "edit_log" jsonb;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "edit_log" jsonb;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "edit_log" jsonb;--> statement-breakpoint
ALTER TABLE "group_expenses" ADD COLUMN "is_lost_deletion" boolean;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "corrected_by_id" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "posted_paisa" bigint;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "before" jsonb;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "after" jsonb;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "counted_ids" uuid[];--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "merged_into_id" uuid;--> statement-breakpoint
ALTER TABLE "document_items" DROP COLUMN "cost_paisa";--> statement-breakpoint
UPDATE "document_items" SET "unit_cost_paisa" = NULL FROM "documents"
WHERE ("documents"."owner_id", "documents"."id") = ("document_items"."owner_id", "document_items"."parent_id")
	AND "documents"."kind" <> 'count' AND "document_items"."unit_cost_paisa" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "size" integer;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "pays_for_id" uuid;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "duplicates" jsonb;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "expires_on" date;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "expiry_shares" jsonb;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "shelf_life_days" integer;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "low_stock_off" boolean;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "has_expiry" boolean;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "shelf_life_days" integer;--> statement-breakpoint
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
ALTER TABLE "proposals" ADD CONSTRAINT "proposal_status" CHECK ("proposals"."status" in ('sent', 'changeRequested', 'accepted', 'promised', 'rejected', 'cancelled'));--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "price_list" text;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "own_prices" jsonb;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "credit_limit_paisa" bigint;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "address" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "shop_phone" text;--> statement-breakpoint
ALTER TABLE "statement_links" ADD COLUMN "shows_due" boolean;--> statement-breakpoint
ALTER TABLE "statement_links" ADD COLUMN "letterhead" jsonb;--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "factor_per" bigint;--> statement-breakpoint
ALTER TABLE "mappings" ADD COLUMN "factor_per" bigint;--> statement-breakpoint
ALTER TABLE "mappings" ADD COLUMN "cleared" boolean;--> statement-breakpoint
CREATE TABLE "claims" (
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"device_name" text,
	"pin" text NOT NULL,
	"is_approved" boolean DEFAULT false NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "claims_token_hash_user_id_pk" PRIMARY KEY("token_hash","user_id")
);
--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "phone" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "former_phone" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "proven_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "account_version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "links" ADD COLUMN "inviter_phone" text;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE TABLE "left_numbers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"left_at" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "left_numbers" ADD CONSTRAINT "left_numbers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "left_numbers_phone_index" ON "left_numbers" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "claims_user_id_index" ON "claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "claims_phone_index" ON "claims" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "users_former_phone_index" ON "users" USING btree ("former_phone");--> statement-breakpoint
-- A number was last proven at its newest sign-in that is still on record.
UPDATE "users" SET "proven_at" = greatest("created_at", (SELECT max("created_at") FROM "sessions" WHERE "user_id" = "users"."id"));--> statement-breakpoint
-- Format 1 did not record a session's use, so each counts as used now, and nobody is signed out.
UPDATE "sessions" SET "last_used_at" = extract(epoch FROM now()) * 1000;--> statement-breakpoint
UPDATE "links" SET "inviter_phone" = (SELECT "phone" FROM "users" WHERE "id" = "links"."inviter_id");--> statement-breakpoint
ALTER TABLE "document_items" ADD COLUMN "replaces_date" text;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "cleared_date" jsonb;--> statement-breakpoint
-- Format 1 never asked whether an entry doubles the paid or the unpaid part of the partner's bill.
-- Each such question is noted under a new version of its receiver's books, so that their phones pull it.
WITH "suspects" AS (
	SELECT "bill"."id", "owner_id", jsonb_agg(jsonb_build_object(
		'otherId', "entry"."id", 'state', 'suspected',
		'parts', ARRAY[CASE "entry"."mode" WHEN 'none' THEN 'goods' ELSE 'money' END]
	)) AS "notes"
	FROM "documents" "bill" JOIN "documents" "entry" USING ("owner_id", "contact_id", "link_id", "link_state")
	WHERE "link_state" = 'accepted' AND "bill"."recorded_by" = 'partner' AND "bill"."paid_paisa" > 0
		AND "entry"."recorded_by" = 'me' AND "entry"."kind" = 'entry'
		AND "entry"."date" BETWEEN "bill"."date" - 3 AND "bill"."date" + 3
		AND "entry"."amount_paisa" = CASE "entry"."mode" WHEN 'none' THEN "bill"."total_paisa" - "bill"."paid_paisa" ELSE "bill"."paid_paisa" END
	GROUP BY "bill"."id", "owner_id"
), "raised" AS (
	UPDATE "users" SET "version" = "version" + 1 WHERE "id" IN (SELECT "owner_id" FROM "suspects") RETURNING "id", "version"
), "marked" AS (
	INSERT INTO "marks" ("owner_id", "version", "at") SELECT "id", "version", extract(epoch FROM now()) * 1000 FROM "raised"
)
UPDATE "proposals" SET "duplicates" = "notes", "receiver_version" = "raised"."version"
FROM "suspects" JOIN "raised" ON "raised"."id" = "suspects"."owner_id" WHERE "proposals"."id" = "suspects"."id";
