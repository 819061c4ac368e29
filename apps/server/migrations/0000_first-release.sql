CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" bigint NOT NULL,
	"wrong_count" integer DEFAULT 0 NOT NULL,
	"locked_until" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_items" (
	"owner_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid,
	"name" text,
	"unit" text,
	"factor" bigint,
	"qty" bigint,
	"free_qty" bigint,
	"unit_price_paisa" bigint,
	"total_paisa" bigint,
	"unit_cost_paisa" bigint,
	"cost_paisa" bigint,
	"partner_item" text,
	"counted_at" bigint,
	"item_index" integer,
	"reason" text,
	CONSTRAINT "document_items_owner_id_parent_id_position_pk" PRIMARY KEY("owner_id","parent_id","position")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"device_id" uuid,
	"updated_at" bigint NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"occurred_at" bigint NOT NULL,
	"note" text,
	"deleted" boolean NOT NULL,
	"contact_id" uuid,
	"reference" text,
	"corrects_id" uuid,
	"ledger_paisa" bigint,
	"link_id" uuid,
	"link_state" text,
	"recorded_by" text,
	"reversed_by_id" uuid,
	"has_own_lines" boolean,
	"direction" text,
	"amount_paisa" bigint,
	"mode" text,
	"source" text,
	"photo_id" uuid,
	"category" text,
	"reason" text,
	"receipt_no" text,
	"discount_paisa" bigint,
	"total_paisa" bigint,
	"paid_paisa" bigint,
	"delivered_at" bigint,
	CONSTRAINT "documents_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "link_state" CHECK ("documents"."link_state" in ('ordered', 'waiting', 'accepted', 'frozen')),
	CONSTRAINT "linked_as_a_whole" CHECK (("documents"."link_id" is null) = ("documents"."link_state" is null)),
	CONSTRAINT "entry_has_contact" CHECK ("documents"."ledger_paisa" is null or "documents"."contact_id" is not null),
	CONSTRAINT "bill_amounts" CHECK (least("documents"."total_paisa", "documents"."paid_paisa", "documents"."discount_paisa") >= 0)
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" bigint NOT NULL,
	CONSTRAINT "marks_owner_id_version_pk" PRIMARY KEY("owner_id","version")
);
--> statement-breakpoint
CREATE TABLE "conflicts" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"device_id" uuid,
	"updated_at" bigint NOT NULL,
	"lost" jsonb NOT NULL,
	"resolved" boolean NOT NULL,
	CONSTRAINT "conflicts_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"device_id" uuid,
	"updated_at" bigint NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"type" text NOT NULL,
	"collection_date" date,
	"archived" boolean NOT NULL,
	CONSTRAINT "contacts_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "contact_type" CHECK ("contacts"."type" in ('customer', 'supplier', 'personal'))
);
--> statement-breakpoint
CREATE TABLE "mappings" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"device_id" uuid,
	"updated_at" bigint NOT NULL,
	"contact_id" uuid NOT NULL,
	"partner_item" text NOT NULL,
	"partner_name" text NOT NULL,
	"partner_unit" text NOT NULL,
	"product_id" uuid NOT NULL,
	"factor" bigint NOT NULL,
	CONSTRAINT "mappings_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "mapping_factor" CHECK ("mappings"."factor" > 0)
);
--> statement-breakpoint
CREATE TABLE "product_packs" (
	"owner_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"factor" bigint NOT NULL,
	"price_paisa" bigint NOT NULL,
	"wholesale_price_paisa" bigint,
	"barcodes" text[] NOT NULL,
	CONSTRAINT "product_packs_owner_id_parent_id_position_pk" PRIMARY KEY("owner_id","parent_id","position"),
	CONSTRAINT "pack_factor" CHECK ("product_packs"."factor" > 0)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"device_id" uuid,
	"updated_at" bigint NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"sale_price_paisa" bigint NOT NULL,
	"wholesale_price_paisa" bigint,
	"low_stock_at" bigint,
	"category" text,
	"sku" text,
	"photo_id" uuid,
	"barcodes" text[] NOT NULL,
	"published" boolean NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "products_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "product_price" CHECK ("products"."sale_price_paisa" >= 0)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"device_id" uuid,
	"updated_at" bigint NOT NULL,
	"name" text NOT NULL,
	"business_name" text,
	"language" text NOT NULL,
	"catalog_published" boolean NOT NULL,
	CONSTRAINT "profiles_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "one_profile" CHECK ("profiles"."id" = "profiles"."owner_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"last_seat" bigint DEFAULT 0 NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "group_deliveries" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "group_deliveries_group_id_user_id_type_record_id_pk" PRIMARY KEY("group_id","user_id","type","record_id")
);
--> statement-breakpoint
CREATE TABLE "group_edits" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "group_edits_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "group_expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"payer_member_id" uuid NOT NULL,
	"amount_paisa" bigint NOT NULL,
	"split" text NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"deleted" boolean NOT NULL,
	"lost_copy_of" uuid,
	"device_id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "expense_kind" CHECK ("group_expenses"."kind" in ('expense', 'settlement')),
	CONSTRAINT "expense_split" CHECK ("group_expenses"."split" in ('equal', 'custom')),
	CONSTRAINT "expense_amount" CHECK ("group_expenses"."amount_paisa" > 0)
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"phone" text,
	"removed" boolean DEFAULT false NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "member_status" CHECK ("group_members"."status" in ('named', 'invited', 'joined'))
);
--> statement-breakpoint
CREATE TABLE "group_memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text NOT NULL,
	"group_name" text NOT NULL,
	"inviter_id" uuid,
	"user_id" uuid,
	"version" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "membership_status" CHECK ("group_memberships"."status" in ('invited', 'joined', 'ended'))
);
--> statement-breakpoint
CREATE TABLE "group_shares" (
	"expense_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"amount_paisa" bigint NOT NULL,
	CONSTRAINT "group_shares_expense_id_member_id_pk" PRIMARY KEY("expense_id","member_id"),
	CONSTRAINT "share_amount" CHECK ("group_shares"."amount_paisa" >= 0)
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"is_start_agreed" boolean NOT NULL,
	"inviter_id" uuid,
	"inviter_contact_id" uuid NOT NULL,
	"inviter_version" bigint,
	"invitee_phone" text,
	"invitee_id" uuid,
	"invitee_contact_id" uuid,
	"invitee_version" bigint,
	"declined_at" bigint,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "link_status" CHECK ("links"."status" in ('invited', 'active', 'declined', 'withdrawn', 'ended'))
);
--> statement-breakpoint
CREATE TABLE "proposal_events" (
	"proposal_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"action" text NOT NULL,
	"by" text NOT NULL,
	"at" bigint NOT NULL,
	"note" text,
	"terms" jsonb,
	CONSTRAINT "proposal_events_proposal_id_position_pk" PRIMARY KEY("proposal_id","position")
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"link_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"revision" integer NOT NULL,
	"total_paisa" bigint NOT NULL,
	"terms" jsonb NOT NULL,
	"author_id" uuid,
	"author_contact_id" uuid NOT NULL,
	"author_version" bigint NOT NULL,
	"receiver_id" uuid,
	"receiver_contact_id" uuid NOT NULL,
	"receiver_version" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "proposal_status" CHECK ("proposals"."status" in ('sent', 'changeRequested', 'accepted', 'rejected', 'cancelled')),
	CONSTRAINT "proposal_revision" CHECK ("proposals"."revision" > 0)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photos_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "statement_links" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"device_id" uuid,
	"updated_at" bigint NOT NULL,
	"token" text NOT NULL,
	"contact_id" uuid,
	"document_id" uuid,
	"created_at" bigint NOT NULL,
	"revoked" boolean NOT NULL,
	CONSTRAINT "statement_links_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "statement_links_token_unique" UNIQUE("token"),
	CONSTRAINT "link_has_subject" CHECK (coalesce("statement_links"."document_id", "statement_links"."contact_id") is not null)
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"last_seq" bigint NOT NULL,
	CONSTRAINT "devices_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "untaken_writes" (
	"owner_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"status" integer NOT NULL,
	"code" text,
	"message" text,
	CONSTRAINT "untaken_writes_owner_id_device_id_seq_pk" PRIMARY KEY("owner_id","device_id","seq")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_items" ADD CONSTRAINT "item_of_document" FOREIGN KEY ("owner_id","parent_id") REFERENCES "public"."documents"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mappings" ADD CONSTRAINT "mappings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_packs" ADD CONSTRAINT "pack_of_product" FOREIGN KEY ("owner_id","parent_id") REFERENCES "public"."products"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_deliveries" ADD CONSTRAINT "group_deliveries_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_deliveries" ADD CONSTRAINT "group_deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_edits" ADD CONSTRAINT "group_edits_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_expenses" ADD CONSTRAINT "group_expenses_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_expenses" ADD CONSTRAINT "group_expenses_payer_member_id_group_members_id_fk" FOREIGN KEY ("payer_member_id") REFERENCES "public"."group_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_memberships" ADD CONSTRAINT "group_memberships_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_memberships" ADD CONSTRAINT "group_memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_shares" ADD CONSTRAINT "group_shares_expense_id_group_expenses_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."group_expenses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_shares" ADD CONSTRAINT "group_shares_member_id_group_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."group_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposal_events" ADD CONSTRAINT "proposal_events_proposal_id_proposals_id_fk" FOREIGN KEY ("proposal_id") REFERENCES "public"."proposals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_receiver_id_users_id_fk" FOREIGN KEY ("receiver_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_links" ADD CONSTRAINT "statement_links_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "untaken_writes" ADD CONSTRAINT "write_of_device" FOREIGN KEY ("owner_id","device_id") REFERENCES "public"."devices"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "documents_owner_id_version_index" ON "documents" USING btree ("owner_id","version") WHERE "documents"."version" is not null;--> statement-breakpoint
CREATE INDEX "documents_owner_id_contact_id_date_index" ON "documents" USING btree ("owner_id","contact_id","date") WHERE "documents"."contact_id" is not null;--> statement-breakpoint
CREATE INDEX "documents_owner_id_corrects_id_index" ON "documents" USING btree ("owner_id","corrects_id") WHERE "documents"."corrects_id" is not null;--> statement-breakpoint
CREATE INDEX "conflicts_owner_id_version_index" ON "conflicts" USING btree ("owner_id","version") WHERE "conflicts"."version" is not null;--> statement-breakpoint
CREATE INDEX "contacts_owner_id_version_index" ON "contacts" USING btree ("owner_id","version") WHERE "contacts"."version" is not null;--> statement-breakpoint
CREATE INDEX "mappings_owner_id_version_index" ON "mappings" USING btree ("owner_id","version") WHERE "mappings"."version" is not null;--> statement-breakpoint
CREATE INDEX "mappings_owner_id_product_id_index" ON "mappings" USING btree ("owner_id","product_id") WHERE "mappings"."product_id" is not null;--> statement-breakpoint
CREATE INDEX "mappings_by_partner_product" ON "mappings" USING btree ("owner_id",split_part("partner_item", '/', 1)) WHERE "mappings"."partner_item" is not null;--> statement-breakpoint
CREATE INDEX "products_owner_id_version_index" ON "products" USING btree ("owner_id","version") WHERE "products"."version" is not null;--> statement-breakpoint
CREATE INDEX "profiles_owner_id_version_index" ON "profiles" USING btree ("owner_id","version") WHERE "profiles"."version" is not null;--> statement-breakpoint
CREATE INDEX "group_deliveries_user_id_version_index" ON "group_deliveries" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "group_expenses_group_id_index" ON "group_expenses" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "group_expenses_payer_member_id_index" ON "group_expenses" USING btree ("payer_member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "group_members_group_id_phone_index" ON "group_members" USING btree ("group_id","phone");--> statement-breakpoint
CREATE INDEX "group_members_phone_index" ON "group_members" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "group_memberships_user_id_version_index" ON "group_memberships" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "group_memberships_group_id_index" ON "group_memberships" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "group_memberships_inviter_id_index" ON "group_memberships" USING btree ("inviter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_membership_per_member" ON "group_memberships" USING btree ("member_id") WHERE "group_memberships"."status" <> 'ended';--> statement-breakpoint
CREATE INDEX "group_shares_member_id_index" ON "group_shares" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "rate_limits_resets_at_index" ON "rate_limits" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "links_inviter_id_inviter_version_index" ON "links" USING btree ("inviter_id","inviter_version");--> statement-breakpoint
CREATE INDEX "links_invitee_id_invitee_version_index" ON "links" USING btree ("invitee_id","invitee_version");--> statement-breakpoint
CREATE INDEX "links_invitee_phone_index" ON "links" USING btree ("invitee_phone");--> statement-breakpoint
CREATE UNIQUE INDEX "one_link_per_pair" ON "links" USING btree (least("inviter_id", "invitee_id"),greatest("inviter_id", "invitee_id")) WHERE "links"."status" = 'active';--> statement-breakpoint
CREATE INDEX "proposals_author_id_author_version_index" ON "proposals" USING btree ("author_id","author_version");--> statement-breakpoint
CREATE INDEX "proposals_receiver_id_receiver_version_index" ON "proposals" USING btree ("receiver_id","receiver_version");--> statement-breakpoint
CREATE INDEX "proposals_link_id_status_index" ON "proposals" USING btree ("link_id","status");--> statement-breakpoint
CREATE INDEX "statement_links_owner_id_version_index" ON "statement_links" USING btree ("owner_id","version") WHERE "statement_links"."version" is not null;