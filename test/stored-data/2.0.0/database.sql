CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.claims (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    phone text NOT NULL,
    device_name text,
    pin text NOT NULL,
    is_approved boolean DEFAULT false NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.conflicts (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    lost jsonb NOT NULL,
    resolved boolean NOT NULL,
    lost_fields text[],
    cause text
);
CREATE TABLE public.contacts (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    name text NOT NULL,
    phone text,
    type text NOT NULL,
    collection_date date,
    archived boolean NOT NULL,
    edit_log jsonb,
    price_list text,
    own_prices jsonb,
    credit_limit_paisa bigint,
    cleared_date jsonb,
    CONSTRAINT contact_type CHECK ((type = ANY (ARRAY['customer'::text, 'supplier'::text, 'personal'::text])))
);
CREATE TABLE public.deleted_accounts (
    user_id_hash text NOT NULL
);
CREATE TABLE public.devices (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    last_seq bigint NOT NULL
);
CREATE TABLE public.document_items (
    owner_id uuid NOT NULL,
    parent_id uuid NOT NULL,
    "position" integer NOT NULL,
    product_id uuid,
    name text,
    unit text,
    factor bigint,
    qty bigint,
    free_qty bigint,
    unit_price_paisa bigint,
    total_paisa bigint,
    unit_cost_paisa bigint,
    partner_item text,
    counted_at bigint,
    item_index integer,
    reason text,
    free_unit text,
    free_per_unit bigint,
    expires_on date,
    expiry_shares jsonb,
    shelf_life_days integer,
    factor_per bigint,
    replaces_date text
);
CREATE TABLE public.documents (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    kind text NOT NULL,
    date date NOT NULL,
    occurred_at bigint NOT NULL,
    note text,
    deleted boolean NOT NULL,
    contact_id uuid,
    reference text,
    corrects_id uuid,
    ledger_paisa bigint,
    link_id uuid,
    link_state text,
    recorded_by text,
    reversed_by_id uuid,
    has_own_lines boolean,
    direction text,
    amount_paisa bigint,
    mode text,
    source text,
    photo_id uuid,
    category text,
    reason text,
    receipt_no text,
    discount_paisa bigint,
    total_paisa bigint,
    paid_paisa bigint,
    delivered_at bigint,
    fee_paisa bigint,
    mobile_paisa bigint,
    corrected_by_id uuid,
    posted_paisa bigint,
    before jsonb,
    after jsonb,
    counted_ids uuid[],
    merged_into_id uuid,
    pays_for_id uuid,
    order_id uuid,
    known_delivery_ids uuid[],
    due_on date,
    is_closed boolean,
    promised_in_link_id uuid,
    CONSTRAINT bill_amounts CHECK ((LEAST(total_paisa, paid_paisa, discount_paisa) >= 0)),
    CONSTRAINT entry_has_contact CHECK (((ledger_paisa IS NULL) OR (contact_id IS NOT NULL))),
    CONSTRAINT link_state CHECK ((link_state = ANY (ARRAY['ordered'::text, 'waiting'::text, 'accepted'::text, 'frozen'::text]))),
    CONSTRAINT linked_as_a_whole CHECK (((link_id IS NULL) = (link_state IS NULL)))
);
CREATE TABLE public.group_deliveries (
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    type text NOT NULL,
    record_id uuid NOT NULL,
    version bigint NOT NULL
);
CREATE TABLE public.group_edits (
    group_id uuid NOT NULL,
    id uuid NOT NULL
);
CREATE TABLE public.group_expenses (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    kind text NOT NULL,
    payer_member_id uuid NOT NULL,
    amount_paisa bigint NOT NULL,
    split text NOT NULL,
    date date NOT NULL,
    note text,
    deleted boolean NOT NULL,
    lost_copy_of uuid,
    device_id uuid NOT NULL,
    updated_at bigint NOT NULL,
    is_lost_deletion boolean,
    CONSTRAINT expense_amount CHECK ((amount_paisa > 0)),
    CONSTRAINT expense_kind CHECK ((kind = ANY (ARRAY['expense'::text, 'settlement'::text]))),
    CONSTRAINT expense_split CHECK ((split = ANY (ARRAY['equal'::text, 'custom'::text])))
);
CREATE TABLE public.group_members (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    name text NOT NULL,
    status text NOT NULL,
    phone text,
    removed boolean DEFAULT false NOT NULL,
    updated_at bigint NOT NULL,
    CONSTRAINT member_status CHECK ((status = ANY (ARRAY['named'::text, 'invited'::text, 'joined'::text])))
);
CREATE TABLE public.group_memberships (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    member_id uuid NOT NULL,
    status text NOT NULL,
    group_name text NOT NULL,
    inviter_id uuid,
    user_id uuid,
    version bigint NOT NULL,
    updated_at bigint NOT NULL,
    CONSTRAINT membership_status CHECK ((status = ANY (ARRAY['invited'::text, 'joined'::text, 'ended'::text])))
);
CREATE TABLE public.group_shares (
    expense_id uuid NOT NULL,
    member_id uuid NOT NULL,
    amount_paisa bigint NOT NULL,
    CONSTRAINT share_amount CHECK ((amount_paisa >= 0))
);
CREATE TABLE public.groups (
    id uuid NOT NULL,
    name text NOT NULL,
    created_by uuid NOT NULL,
    updated_at bigint NOT NULL
);
CREATE TABLE public.links (
    id uuid NOT NULL,
    status text NOT NULL,
    is_start_agreed boolean NOT NULL,
    inviter_id uuid,
    inviter_contact_id uuid NOT NULL,
    inviter_version bigint,
    invitee_phone text,
    invitee_id uuid,
    invitee_contact_id uuid,
    invitee_version bigint,
    declined_at bigint,
    updated_at bigint NOT NULL,
    inviter_phone text,
    CONSTRAINT link_status CHECK ((status = ANY (ARRAY['invited'::text, 'active'::text, 'declined'::text, 'withdrawn'::text, 'ended'::text])))
);
CREATE TABLE public.mappings (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    contact_id uuid NOT NULL,
    partner_item text NOT NULL,
    partner_name text NOT NULL,
    partner_unit text NOT NULL,
    product_id uuid NOT NULL,
    factor bigint NOT NULL,
    factor_per bigint,
    cleared boolean,
    CONSTRAINT mapping_factor CHECK ((factor > 0))
);
CREATE TABLE public.marks (
    owner_id uuid NOT NULL,
    version bigint NOT NULL,
    at bigint NOT NULL
);
CREATE TABLE public.photos (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    jpeg bytea NOT NULL,
    size integer
);
CREATE TABLE public.product_packs (
    owner_id uuid NOT NULL,
    parent_id uuid NOT NULL,
    "position" integer NOT NULL,
    name text NOT NULL,
    factor bigint NOT NULL,
    price_paisa bigint NOT NULL,
    wholesale_price_paisa bigint,
    barcodes text[] NOT NULL,
    CONSTRAINT pack_factor CHECK ((factor > 0))
);
CREATE TABLE public.products (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    name text NOT NULL,
    unit text NOT NULL,
    sale_price_paisa bigint NOT NULL,
    wholesale_price_paisa bigint,
    low_stock_at bigint,
    category text,
    sku text,
    photo_id uuid,
    barcodes text[] NOT NULL,
    published boolean NOT NULL,
    archived boolean NOT NULL,
    former_names text[],
    removed boolean,
    edit_log jsonb,
    low_stock_off boolean,
    has_expiry boolean,
    shelf_life_days integer,
    CONSTRAINT product_price CHECK ((sale_price_paisa >= 0))
);
CREATE TABLE public.profiles (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    name text NOT NULL,
    business_name text,
    language text NOT NULL,
    catalog_published boolean NOT NULL,
    edit_log jsonb,
    address text,
    shop_phone text,
    CONSTRAINT one_profile CHECK ((id = owner_id))
);
CREATE TABLE public.proposal_events (
    proposal_id uuid NOT NULL,
    "position" integer NOT NULL,
    action text NOT NULL,
    by text NOT NULL,
    at bigint NOT NULL,
    note text,
    terms jsonb,
    is_accepting boolean,
    due_on date
);
CREATE TABLE public.proposals (
    id uuid NOT NULL,
    link_id uuid NOT NULL,
    kind text NOT NULL,
    status text NOT NULL,
    revision integer NOT NULL,
    total_paisa bigint NOT NULL,
    terms jsonb NOT NULL,
    author_id uuid,
    author_contact_id uuid NOT NULL,
    author_version bigint NOT NULL,
    receiver_id uuid,
    receiver_contact_id uuid NOT NULL,
    receiver_version bigint NOT NULL,
    updated_at bigint NOT NULL,
    duplicates jsonb,
    acceptance jsonb,
    CONSTRAINT proposal_revision CHECK ((revision > 0)),
    CONSTRAINT proposal_status CHECK ((status = ANY (ARRAY['sent'::text, 'changeRequested'::text, 'accepted'::text, 'promised'::text, 'rejected'::text, 'cancelled'::text])))
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at bigint NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    created_at bigint NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    device_name text,
    last_used_at bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.sign_in_codes (
    phone text NOT NULL,
    code_hash text,
    expires_at bigint NOT NULL,
    wrong_count integer DEFAULT 0 NOT NULL,
    locked_until bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.statement_links (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    token text NOT NULL,
    contact_id uuid,
    document_id uuid,
    created_at bigint NOT NULL,
    revoked boolean NOT NULL,
    shows_due boolean,
    letterhead jsonb,
    CONSTRAINT link_has_subject CHECK ((COALESCE(document_id, contact_id) IS NOT NULL))
);
CREATE TABLE public.untaken_writes (
    owner_id uuid NOT NULL,
    device_id uuid NOT NULL,
    seq bigint NOT NULL,
    status integer NOT NULL,
    code text,
    message text
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    phone text,
    version bigint DEFAULT 0 NOT NULL,
    last_seat bigint DEFAULT 0 NOT NULL,
    created_at bigint NOT NULL,
    former_phone text,
    proven_at bigint DEFAULT 0 NOT NULL,
    account_version bigint DEFAULT 0 NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'b3096033b516b5ac09a81d69fbed20e5d8a4a93ac3b0a4dbe9dcd14570a27ebc', 1799363115085);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, 'fcb8a9c147e5f51bafeea801379aad51cf783484cabdd0b0e9f95d9ac0c17a1f', 1799375983060);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, 'a5e164b73f2ec1e51bce85d5c18109a5e52ff291559221c779e7a27604b8ecf4', 1799401788862);
INSERT INTO public.conflicts VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 'b900cd98-b48f-4bcd-8ab2-1cfed10cbddc', 62, NULL, 1799402408192, '{"type": "contact", "record": {"id": "01a2f4bd-b0fc-4373-b7d2-c0d61e688a5a", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402408153, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 2, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402402026, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 30, '501f48eb-a2d0-4b33-8124-8b1a171ef67a', 1799402406095, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402406095}}', NULL, '[{"itemKey": "01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0fc-4373-b7d2-c0d61e688a5a', 61, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402408153, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402408153, "ownPrices": 1799402407357, "priceList": 1799402407357, "creditLimitPaisa": 1799402407357}}', 'wholesale', '[{"itemKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '679c75cf-1b1b-43e7-9ec4-c536ea8c5651', 11);
INSERT INTO public.devices VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 'd3638e53-e5e6-47c0-9f2d-e269dbc4cb51', 1);
INSERT INTO public.devices VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '9cd6a63b-0f6a-47c1-9ea4-8b202d578dac', 29);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b111-4cdd-ae06-4607d08e9d7c', 0, '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b136-42be-a0af-c19339eaeb2e', 0, '01a2f4bd-b133-4943-90f5-df88af61b598', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', 0, '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', 0, '01a2f4bd-b133-4943-90f5-df88af61b598', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', 0, '01a2f4bd-b133-4943-90f5-df88af61b598', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-c334-4ab5-8317-864a96673491', 0, '01a2f4bd-b133-4943-90f5-df88af61b598', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c334-4ab5-8317-864a96673491', 0, '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5bb-43ab-88a9-9ae061f89054', 0, '01a2f4bd-b131-4b33-9a13-29ff7f81f6d9', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5cb-4ff0-b31d-40e7e999c2a7', 0, '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5cb-4ff0-b31d-40e7e999c2a7', 1, '01a2f4bd-b131-4b33-9a13-29ff7f81f6d9', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5ce-4036-8362-ae637110d1ca', 0, '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5dc-4ca5-b6fe-a799eb626f42', 0, '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c9ac-4059-b501-2d541b40aac5', 0, '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-c9ac-4059-b501-2d541b40aac5', 0, '01a2f4bd-b133-4943-90f5-df88af61b598', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-caaf-4a97-b13c-01339b921822', 0, '01a2f4bd-b133-4943-90f5-df88af61b598', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0c9-4573-8f35-13a4c79691d1', 6, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402402007, 'cashAdjustment', '2027-01-08', 1799402402007, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0e9-4e49-be4e-c5ee9fe75f75', 7, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402402025, 'cashAdjustment', '2027-01-08', 1799402402025, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b111-4cdd-ae06-4607d08e9d7c', 8, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402402065, 'count', '2027-01-08', 1799402402065, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b136-42be-a0af-c19339eaeb2e', 5, '501f48eb-a2d0-4b33-8124-8b1a171ef67a', 1799402402102, 'count', '2027-01-08', 1799402402102, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b91f-4555-8f34-3dbfbb3fcdff', 14, NULL, 1799402404294, 'entry', '2027-01-08', 1799402404128, NULL, true, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, NULL, NULL, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', 21, NULL, 1799402404726, 'purchase', '2027-01-08', 1799402403534, NULL, false, '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', NULL, NULL, -480000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-ba04-4c3a-a486-440fb173917c', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', 19, NULL, 1799402404726, 'sale', '2027-01-08', 1799402403534, NULL, false, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, NULL, 480000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-ba04-4c3a-a486-440fb173917c', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-ba04-4c3a-a486-440fb173917c', 22, NULL, 1799402404726, 'correction', '2027-01-08', 1799402404368, NULL, false, '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', NULL, '01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', 20000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-b6cd-4224-9b78-32c509f8a3f3", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-b138-4f9e-b4c0-023b358b7ba4", "deleted": false, "contactId": "01a2f4bd-b0ea-43c4-b936-9f1f8075f84e", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403906, "occurredAt": 1799402403534, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-b6cd-4224-9b78-32c509f8a3f3", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-b138-4f9e-b4c0-023b358b7ba4", "deleted": false, "contactId": "01a2f4bd-b0ea-43c4-b936-9f1f8075f84e", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403906, "occurredAt": 1799402403534, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-ba04-4c3a-a486-440fb173917c', 20, NULL, 1799402404726, 'correction', '2027-01-08', 1799402404368, NULL, false, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, '01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', -20000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-b6cd-4224-9b78-32c509f8a3f3", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-b133-4943-90f5-df88af61b598", "totalPaisa": 680000, "partnerItem": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-b138-4f9e-b4c0-023b358b7ba4", "deleted": false, "contactId": "01a2f4bd-b0fc-479d-acd7-4e57e1816eb0", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402404294, "occurredAt": 1799402403534, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-b6cd-4224-9b78-32c509f8a3f3", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-b133-4943-90f5-df88af61b598", "totalPaisa": 660000, "partnerItem": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-b138-4f9e-b4c0-023b358b7ba4", "deleted": false, "contactId": "01a2f4bd-b0fc-479d-acd7-4e57e1816eb0", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402404294, "occurredAt": 1799402403534, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-bc91-4043-8096-31b288090b75', 26, NULL, 1799402405585, 'entry', '2027-01-08', 1799402405009, NULL, false, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, NULL, -50000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-bc91-4043-8096-31b288090b75', 28, NULL, 1799402405585, 'entry', '2027-01-08', 1799402405009, NULL, false, '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', NULL, NULL, 50000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-bc89-4828-9a0d-c18488f2c241', 30, NULL, 1799402405967, 'entry', '2027-01-08', 1799402405002, NULL, false, '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', NULL, NULL, 50000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-bc89-4828-9a0d-c18488f2c241', 28, NULL, 1799402405967, 'entry', '2027-01-08', 1799402405002, NULL, false, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, NULL, -50000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', 34, NULL, 1799402406522, 'saleOrder', '2027-01-08', 1799402406280, NULL, false, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4');
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', 36, NULL, 1799402406522, 'purchaseOrder', '2027-01-08', 1799402406280, NULL, false, '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4');
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-c334-4ab5-8317-864a96673491', 41, NULL, 1799402407177, 'sale', '2027-01-08', 1799402406708, NULL, false, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, NULL, 560000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c334-4ab5-8317-864a96673491', 42, NULL, 1799402407177, 'purchase', '2027-01-08', 1799402406708, NULL, false, '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', NULL, NULL, -560000, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5bb-43ab-88a9-9ae061f89054', 46, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402407355, 'purchase', '2027-01-08', 1799402407355, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5cb-4ff0-b31d-40e7e999c2a7', 48, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402407372, 'sale', '2027-01-08', 1799402407372, NULL, false, '01a2f4bd-b0fc-4373-b7d2-c0d61e688a5a', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5ce-4036-8362-ae637110d1ca', 49, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402407374, 'saleOrder', '2027-01-08', 1799402407374, NULL, false, '01a2f4bd-b0fc-4373-b7d2-c0d61e688a5a', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5dc-4ca5-b6fe-a799eb626f42', 51, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402407388, 'saleReturn', '2027-01-08', 1799402407388, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c5ed-46be-88e0-737dfe7ba0e3', 52, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402407405, 'transfer', '2027-01-08', 1799402407405, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c9ac-4059-b501-2d541b40aac5', 65, NULL, 1799402408688, 'purchaseOrder', '2027-01-08', 1799402408365, NULL, false, '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4');
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-c9ac-4059-b501-2d541b40aac5', 45, NULL, 1799402408688, 'saleOrder', '2027-01-08', 1799402408365, NULL, false, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4');
INSERT INTO public.documents VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-caaf-4a97-b13c-01339b921822', 47, NULL, 1799402408786, 'sale', '2027-01-08', 1799402408624, NULL, false, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', NULL, NULL, NULL, '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', '{01a2f4bd-c334-4ab5-8317-864a96673491}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-cc0d-4e1b-b8ac-a265b40e47b3', 68, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402408973, 'entry', '2027-01-08', 1799402408973, NULL, false, '01a2f4bd-b0fc-4373-b7d2-c0d61e688a5a', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-c5f4-4224-8016-e4a570418b89', 'e085f123-12e3-4438-9344-89b2b19f8f75', 'groupMember', '01a2f4bd-c5f6-4fdb-b6fc-1ff424f1efbe', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-c5f4-4224-8016-e4a570418b89', 'e085f123-12e3-4438-9344-89b2b19f8f75', 'group', '01a2f4bd-c5f4-4224-8016-e4a570418b89', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-c5f4-4224-8016-e4a570418b89', 'e085f123-12e3-4438-9344-89b2b19f8f75', 'groupMember', '01a2f4bd-c5f5-46f5-a2f3-34f6f9ea6e7a', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-c5f4-4224-8016-e4a570418b89', 'e085f123-12e3-4438-9344-89b2b19f8f75', 'groupExpense', '01a2f4bd-c5fb-4167-b81b-6fc211807ebc', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-c5f4-4224-8016-e4a570418b89', '01a2f4bd-c603-424c-b012-19aa6bb2f5f8');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-c5fb-4167-b81b-6fc211807ebc', '01a2f4bd-c5f4-4224-8016-e4a570418b89', 'expense', '01a2f4bd-c5f5-46f5-a2f3-34f6f9ea6e7a', 30000, 'equal', '2027-01-08', NULL, false, NULL, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402407420, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-c5f6-4fdb-b6fc-1ff424f1efbe', '01a2f4bd-c5f4-4224-8016-e4a570418b89', 'Sumon', 'named', NULL, false, 1799402407611);
INSERT INTO public.group_members VALUES ('01a2f4bd-c5f5-46f5-a2f3-34f6f9ea6e7a', '01a2f4bd-c5f4-4224-8016-e4a570418b89', 'Rahim', 'joined', '+8801700000031', false, 1799402407611);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-c5f5-46f5-a2f3-34f6f9ea6e7a', '01a2f4bd-c5f4-4224-8016-e4a570418b89', '01a2f4bd-c5f5-46f5-a2f3-34f6f9ea6e7a', 'joined', 'Mess', NULL, 'e085f123-12e3-4438-9344-89b2b19f8f75', 53, 1799402407611);
INSERT INTO public.group_shares VALUES ('01a2f4bd-c5fb-4167-b81b-6fc211807ebc', '01a2f4bd-c5f5-46f5-a2f3-34f6f9ea6e7a', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-c5fb-4167-b81b-6fc211807ebc', '01a2f4bd-c5f6-4fdb-b6fc-1ff424f1efbe', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-c5f4-4224-8016-e4a570418b89', 'Mess', '01a2f4bd-c5f5-46f5-a2f3-34f6f9ea6e7a', 1799402407611);
INSERT INTO public.links VALUES ('01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'active', true, 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 11, '+8801700000032', 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 7, NULL, 1799402403049, '+8801700000031');
INSERT INTO public.mappings VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b842-438a-a1c7-682d5da2e53d', 9, NULL, 1799402403906, '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', '01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack', 'Rice', 'sack', '01a2f4bd-b133-4943-90f5-df88af61b598', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-c509-46a5-b115-e01d698ae184', 41, NULL, 1799402407177, '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', '01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack', 'Rice', 'sack', '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 8, 1799402402144);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 9, 1799402402538);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 1, 1799402402538);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 5, 1799402402819);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 11, 1799402403049);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 7, 1799402403049);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 13, 1799402403627);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 8, 1799402403627);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 15, 1799402403906);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 11, 1799402403906);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 16, 1799402404176);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 13, 1799402404176);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 18, 1799402404294);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 17, 1799402404294);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 20, 1799402404497);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 18, 1799402404497);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 23, 1799402404726);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 21, 1799402404726);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 24, 1799402405043);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 23, 1799402405043);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 26, 1799402405173);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 24, 1799402405173);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 27, 1799402405443);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 25, 1799402405443);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 29, 1799402405585);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 27, 1799402405585);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 31, 1799402405967);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 29, 1799402405967);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 30, 1799402406118);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 33, 1799402406309);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 31, 1799402406309);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 35, 1799402406508);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 33, 1799402406508);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 37, 1799402406522);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 35, 1799402406522);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 38, 1799402406854);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 37, 1799402406854);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 39, 1799402406993);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 38, 1799402406993);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 44, 1799402407177);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 43, 1799402407177);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 49, 1799402407460);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 50, 1799402407510);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 52, 1799402407544);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 57, 1799402407611);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 59, 1799402407788);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 60, 1799402408118);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 62, 1799402408192);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 64, 1799402408371);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 44, 1799402408371);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 66, 1799402408688);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 46, 1799402408688);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 67, 1799402408786);
INSERT INTO public.marks VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 48, 1799402408786);
INSERT INTO public.marks VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 68, 1799402408990);
INSERT INTO public.products VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b10f-46a3-9a9f-fc37695d2365', 4, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402402063, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b131-4b33-9a13-29ff7f81f6d9', 5, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402402098, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b133-4943-90f5-df88af61b598', 4, '501f48eb-a2d0-4b33-8124-8b1a171ef67a', 1799402402099, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', 'e085f123-12e3-4438-9344-89b2b19f8f75', 1, 'c9dcf9a8-8646-4530-b1fe-e55c96d79bb5', 1799402401975, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', 'e2f97fb2-44f4-4442-880d-1765318bb231', 2, '501f48eb-a2d0-4b33-8124-8b1a171ef67a', 1799402401992, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', 0, 'send', 'author', 1799402403627, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', 1, 'accept', 'receiver', 1799402403906, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b91f-4555-8f34-3dbfbb3fcdff', 0, 'send', 'author', 1799402404176, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b91f-4555-8f34-3dbfbb3fcdff', 1, 'merge', 'receiver', 1799402404294, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ba04-4c3a-a486-440fb173917c', 0, 'send', 'author', 1799402404497, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ba04-4c3a-a486-440fb173917c', 1, 'accept', 'receiver', 1799402404726, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bc91-4043-8096-31b288090b75', 0, 'send', 'author', 1799402405043, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bc89-4828-9a0d-c18488f2c241', 0, 'send', 'author', 1799402405173, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bc91-4043-8096-31b288090b75', 1, 'accept', 'receiver', 1799402405585, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bc89-4828-9a0d-c18488f2c241', 1, 'accept', 'receiver', 1799402405967, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', 0, 'send', 'author', 1799402406309, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', 1, 'promise', 'receiver', 1799402406508, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', 2, 'promise', 'receiver', 1799402406522, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c334-4ab5-8317-864a96673491', 0, 'send', 'author', 1799402406854, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c334-4ab5-8317-864a96673491', 1, 'requestChange', 'receiver', 1799402406993, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-c187-4228-b215-3b6eb4bc4b9a", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402406708, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c334-4ab5-8317-864a96673491', 2, 'revise', 'author', 1799402407177, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-c187-4228-b215-3b6eb4bc4b9a", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402406708, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c334-4ab5-8317-864a96673491', 3, 'agree', 'author', 1799402407177, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c9ac-4059-b501-2d541b40aac5', 0, 'send', 'author', 1799402408371, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c9ac-4059-b501-2d541b40aac5', 1, 'promise', 'receiver', 1799402408688, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-caaf-4a97-b13c-01339b921822', 0, 'send', 'author', 1799402408786, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b91f-4555-8f34-3dbfbb3fcdff', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402404128, "amountPaisa": 200000}', 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 15, 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 17, 1799402404294, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b6cd-4224-9b78-32c509f8a3f3", "isEarlier": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b6cd-4224-9b78-32c509f8a3f3', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402403534, "totalPaisa": 680000, "discountPaisa": 0}', 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 18, 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 16, 1799402404294, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b91f-4555-8f34-3dbfbb3fcdff", "isEarlier": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-ba04-4c3a-a486-440fb173917c', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402403534, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402403534, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-b6cd-4224-9b78-32c509f8a3f3", "occurredAt": 1799402404368, "amountPaisa": 20000}', 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 23, 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 21, 1799402404726, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bc91-4043-8096-31b288090b75', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402405009, "amountPaisa": 50000}', 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 27, 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 29, 1799402405585, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-bc89-4828-9a0d-c18488f2c241", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bc89-4828-9a0d-c18488f2c241', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402405002, "amountPaisa": 50000}', 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 31, 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 29, 1799402405967, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c187-4228-b215-3b6eb4bc4b9a', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402406280, "totalPaisa": 1320000, "discountPaisa": 0}', 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 37, 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 35, 1799402406522, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c334-4ab5-8317-864a96673491', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-c187-4228-b215-3b6eb4bc4b9a", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402406708, "totalPaisa": 660000, "discountPaisa": 0}', 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 43, 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 44, 1799402407177, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-b6cd-4224-9b78-32c509f8a3f3", "isShared": true, "isAuthors": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c9ac-4059-b501-2d541b40aac5', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402408365, "totalPaisa": 2310000, "discountPaisa": 0}', 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 66, 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 46, 1799402408688, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-caaf-4a97-b13c-01339b921822', '01a2f4bd-b138-4f9e-b4c0-023b358b7ba4', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b133-4943-90f5-df88af61b598/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-b10f-46a3-9a9f-fc37695d2365/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-c187-4228-b215-3b6eb4bc4b9a", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402408624, "totalPaisa": 330000, "discountPaisa": 0}', 'e2f97fb2-44f4-4442-880d-1765318bb231', '01a2f4bd-b0fc-479d-acd7-4e57e1816eb0', 48, 'e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0ea-43c4-b936-9f1f8075f84e', 67, 1799402408786, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:e085f123-12e3-4438-9344-89b2b19f8f75', 1, 1799488802560);
INSERT INTO public.rate_limits VALUES ('new groups:e085f123-12e3-4438-9344-89b2b19f8f75', 1, 1799488807639);
INSERT INTO public.sessions VALUES ('mmv8LOEx29hLvFy9DkZS4Oru_tYVg01l2oyHYciMtVE', 'e085f123-12e3-4438-9344-89b2b19f8f75', 1799402401588, '91dbd8c9-e609-463f-8139-4638e721d806', NULL, 1799402401588);
INSERT INTO public.sessions VALUES ('LFlYJqwEXgBXjqjhD4P3TOnWvxFiYLDnrEW1wigBFiQ', 'e2f97fb2-44f4-4442-880d-1765318bb231', 1799402401714, '141e2d94-3acf-40af-8337-16d1538a1523', NULL, 1799402401714);
INSERT INTO public.sessions VALUES ('9JBpA3RuRYHxWRxvSFLs-w0nqCG11mePpBST8A2TNbA', 'e085f123-12e3-4438-9344-89b2b19f8f75', 1799402408003, '722bd257-5e50-4346-95c3-0daa6744e508', NULL, 1799402408003);
INSERT INTO public.statement_links VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '01a2f4bd-b0fc-4373-b7d2-71341f7fc4c8', 50, NULL, 1799402407510, 'WMy8ffce97LVE4CndVABz4', '01a2f4bd-b0fc-4373-b7d2-c0d61e688a5a', NULL, 1799402407510, false, NULL, NULL);
INSERT INTO public.users VALUES ('e2f97fb2-44f4-4442-880d-1765318bb231', '+8801700000032', 48, 1, 1799402401714, NULL, 1799402401714, 0);
INSERT INTO public.users VALUES ('e085f123-12e3-4438-9344-89b2b19f8f75', '+8801700000031', 68, 2, 1799402401588, NULL, 1799402408003, 0);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 3, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.claims
    ADD CONSTRAINT claims_token_hash_user_id_pk PRIMARY KEY (token_hash, user_id);
ALTER TABLE ONLY public.conflicts
    ADD CONSTRAINT conflicts_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.deleted_accounts
    ADD CONSTRAINT deleted_accounts_pkey PRIMARY KEY (user_id_hash);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.document_items
    ADD CONSTRAINT document_items_owner_id_parent_id_position_pk PRIMARY KEY (owner_id, parent_id, "position");
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.group_deliveries
    ADD CONSTRAINT group_deliveries_group_id_user_id_type_record_id_pk PRIMARY KEY (group_id, user_id, type, record_id);
ALTER TABLE ONLY public.group_edits
    ADD CONSTRAINT group_edits_group_id_id_pk PRIMARY KEY (group_id, id);
ALTER TABLE ONLY public.group_expenses
    ADD CONSTRAINT group_expenses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.group_memberships
    ADD CONSTRAINT group_memberships_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.group_shares
    ADD CONSTRAINT group_shares_expense_id_member_id_pk PRIMARY KEY (expense_id, member_id);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.links
    ADD CONSTRAINT links_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.mappings
    ADD CONSTRAINT mappings_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.marks
    ADD CONSTRAINT marks_owner_id_version_pk PRIMARY KEY (owner_id, version);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.product_packs
    ADD CONSTRAINT product_packs_owner_id_parent_id_position_pk PRIMARY KEY (owner_id, parent_id, "position");
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.proposal_events
    ADD CONSTRAINT proposal_events_proposal_id_position_pk PRIMARY KEY (proposal_id, "position");
ALTER TABLE ONLY public.proposals
    ADD CONSTRAINT proposals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (phone);
ALTER TABLE ONLY public.statement_links
    ADD CONSTRAINT statement_links_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.statement_links
    ADD CONSTRAINT statement_links_token_unique UNIQUE (token);
ALTER TABLE ONLY public.untaken_writes
    ADD CONSTRAINT untaken_writes_owner_id_device_id_seq_pk PRIMARY KEY (owner_id, device_id, seq);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_unique UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX claims_phone_index ON public.claims USING btree (phone);
CREATE INDEX claims_user_id_index ON public.claims USING btree (user_id);
CREATE INDEX conflicts_owner_id_version_index ON public.conflicts USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX contacts_owner_id_version_index ON public.contacts USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX documents_owner_id_contact_id_date_index ON public.documents USING btree (owner_id, contact_id, date) WHERE (contact_id IS NOT NULL);
CREATE INDEX documents_owner_id_corrects_id_index ON public.documents USING btree (owner_id, corrects_id) WHERE (corrects_id IS NOT NULL);
CREATE INDEX documents_owner_id_order_id_index ON public.documents USING btree (owner_id, order_id) WHERE (order_id IS NOT NULL);
CREATE INDEX documents_owner_id_version_index ON public.documents USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX group_deliveries_user_id_version_index ON public.group_deliveries USING btree (user_id, version);
CREATE INDEX group_expenses_group_id_index ON public.group_expenses USING btree (group_id);
CREATE INDEX group_expenses_payer_member_id_index ON public.group_expenses USING btree (payer_member_id);
CREATE UNIQUE INDEX group_members_group_id_phone_index ON public.group_members USING btree (group_id, phone);
CREATE INDEX group_members_phone_index ON public.group_members USING btree (phone);
CREATE INDEX group_memberships_group_id_index ON public.group_memberships USING btree (group_id);
CREATE INDEX group_memberships_inviter_id_index ON public.group_memberships USING btree (inviter_id);
CREATE INDEX group_memberships_user_id_version_index ON public.group_memberships USING btree (user_id, version);
CREATE INDEX group_shares_member_id_index ON public.group_shares USING btree (member_id);
CREATE INDEX links_invitee_id_invitee_version_index ON public.links USING btree (invitee_id, invitee_version);
CREATE INDEX links_invitee_phone_index ON public.links USING btree (invitee_phone);
CREATE INDEX links_inviter_id_inviter_version_index ON public.links USING btree (inviter_id, inviter_version);
CREATE INDEX mappings_by_partner_product ON public.mappings USING btree (owner_id, split_part(partner_item, '/'::text, 1)) WHERE (partner_item IS NOT NULL);
CREATE INDEX mappings_owner_id_product_id_index ON public.mappings USING btree (owner_id, product_id) WHERE (product_id IS NOT NULL);
CREATE INDEX mappings_owner_id_version_index ON public.mappings USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE UNIQUE INDEX one_link_per_pair ON public.links USING btree (LEAST(inviter_id, invitee_id), GREATEST(inviter_id, invitee_id)) WHERE (status = 'active'::text);
CREATE UNIQUE INDEX one_membership_per_member ON public.group_memberships USING btree (member_id) WHERE (status <> 'ended'::text);
CREATE INDEX products_owner_id_version_index ON public.products USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX profiles_owner_id_version_index ON public.profiles USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX proposals_author_id_author_version_index ON public.proposals USING btree (author_id, author_version);
CREATE INDEX proposals_link_id_status_index ON public.proposals USING btree (link_id, status);
CREATE INDEX proposals_receiver_id_receiver_version_index ON public.proposals USING btree (receiver_id, receiver_version);
CREATE INDEX rate_limits_resets_at_index ON public.rate_limits USING btree (resets_at);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE INDEX statement_links_owner_id_version_index ON public.statement_links USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX users_former_phone_index ON public.users USING btree (former_phone);
ALTER TABLE ONLY public.claims
    ADD CONSTRAINT claims_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.conflicts
    ADD CONSTRAINT conflicts_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_deliveries
    ADD CONSTRAINT group_deliveries_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_deliveries
    ADD CONSTRAINT group_deliveries_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_edits
    ADD CONSTRAINT group_edits_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_expenses
    ADD CONSTRAINT group_expenses_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_expenses
    ADD CONSTRAINT group_expenses_payer_member_id_group_members_id_fk FOREIGN KEY (payer_member_id) REFERENCES public.group_members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_memberships
    ADD CONSTRAINT group_memberships_inviter_id_users_id_fk FOREIGN KEY (inviter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.group_memberships
    ADD CONSTRAINT group_memberships_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_shares
    ADD CONSTRAINT group_shares_expense_id_group_expenses_id_fk FOREIGN KEY (expense_id) REFERENCES public.group_expenses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_shares
    ADD CONSTRAINT group_shares_member_id_group_members_id_fk FOREIGN KEY (member_id) REFERENCES public.group_members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.document_items
    ADD CONSTRAINT item_of_document FOREIGN KEY (owner_id, parent_id) REFERENCES public.documents(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.links
    ADD CONSTRAINT links_invitee_id_users_id_fk FOREIGN KEY (invitee_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.links
    ADD CONSTRAINT links_inviter_id_users_id_fk FOREIGN KEY (inviter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.mappings
    ADD CONSTRAINT mappings_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.marks
    ADD CONSTRAINT marks_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.product_packs
    ADD CONSTRAINT pack_of_product FOREIGN KEY (owner_id, parent_id) REFERENCES public.products(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.proposal_events
    ADD CONSTRAINT proposal_events_proposal_id_proposals_id_fk FOREIGN KEY (proposal_id) REFERENCES public.proposals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.proposals
    ADD CONSTRAINT proposals_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.proposals
    ADD CONSTRAINT proposals_link_id_links_id_fk FOREIGN KEY (link_id) REFERENCES public.links(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.proposals
    ADD CONSTRAINT proposals_receiver_id_users_id_fk FOREIGN KEY (receiver_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.statement_links
    ADD CONSTRAINT statement_links_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.untaken_writes
    ADD CONSTRAINT write_of_device FOREIGN KEY (owner_id, device_id) REFERENCES public.devices(owner_id, id) ON DELETE CASCADE;
