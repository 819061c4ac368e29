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
CREATE TABLE public.left_numbers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    phone text NOT NULL,
    left_at bigint NOT NULL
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
INSERT INTO drizzle.__drizzle_migrations VALUES (3, 'de9e0f8b09ce98dcc34cf7e2c2c31168be3cdda9f989b50fc72986d0bb65f906', 1799401788862);
INSERT INTO public.conflicts VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '6e5c25ef-b00b-4804-bd3c-0877004bda24', 62, NULL, 1799402406386, '{"type": "contact", "record": {"id": "01a2f4bd-aeea-450b-8bc4-2b54c18535cd", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402406372, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 2, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402401513, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 30, '84c635b3-94ab-40e8-b1ba-a7bc867e2d1e', 1799402404812, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402404812}}', NULL, '[{"itemKey": "01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aeea-450b-8bc4-2b54c18535cd', 61, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402406372, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402406372, "ownPrices": 1799402406014, "priceList": 1799402406014, "creditLimitPaisa": 1799402406014}}', 'wholesale', '[{"itemKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '4856040f-3531-40e9-87e0-b6b972e67b7f', 11);
INSERT INTO public.devices VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '6388f638-a5a7-476f-9c5f-79589feff01b', 1);
INSERT INTO public.devices VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 'cef56869-c977-4ff0-8410-6f086c09e2d8', 29);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aef4-4b3c-817a-107b8b91d949', 0, '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-af04-4be3-b5d6-e58d27f33375', 0, '01a2f4bd-aeff-4097-a8d7-305c15d2e642', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', 0, '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', 0, '01a2f4bd-aeff-4097-a8d7-305c15d2e642', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-bc6f-46d5-ae86-12473601f874', 0, '01a2f4bd-aeff-4097-a8d7-305c15d2e642', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-bc6f-46d5-ae86-12473601f874', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', 0, '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', 0, '01a2f4bd-aeff-4097-a8d7-305c15d2e642', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c07c-45a5-8c09-fe218d6a12ad', 0, '01a2f4bd-aefe-4756-a7e8-89544bf7508f', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c083-45ed-a154-c71dd046316c', 0, '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c083-45ed-a154-c71dd046316c', 1, '01a2f4bd-aefe-4756-a7e8-89544bf7508f', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c08c-4511-adc5-5ea00c29902a', 0, '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c08f-4927-9a9c-2832901dfd24', 0, '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c251-4451-b982-fb02828eaf3b', 0, '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-c251-4451-b982-fb02828eaf3b', 0, '01a2f4bd-aeff-4097-a8d7-305c15d2e642', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-c289-4163-a2c0-0be11301ba93', 0, '01a2f4bd-aeff-4097-a8d7-305c15d2e642', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aedf-4cc3-aea2-d1bbf933f8c7', 6, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402401505, 'cashAdjustment', '2027-01-08', 1799402401505, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee7-453e-9013-0179602a0b86', 7, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402401511, 'cashAdjustment', '2027-01-08', 1799402401511, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aef4-4b3c-817a-107b8b91d949', 8, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402401524, 'count', '2027-01-08', 1799402401524, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-af04-4be3-b5d6-e58d27f33375', 5, '84c635b3-94ab-40e8-b1ba-a7bc867e2d1e', 1799402401540, 'count', '2027-01-08', 1799402401540, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-b5d9-4c1a-82b5-1bbeb88af31a', 14, NULL, 1799402403496, 'entry', '2027-01-08', 1799402403289, NULL, true, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, NULL, NULL, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', 21, NULL, 1799402403844, 'purchase', '2027-01-08', 1799402402738, NULL, false, '01a2f4bd-aee9-4434-ae36-df168044d8b7', NULL, NULL, -480000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-b6fc-40f3-bfe4-0aa179c5274d', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', 19, NULL, 1799402403844, 'sale', '2027-01-08', 1799402402738, NULL, false, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, NULL, 480000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-b6fc-40f3-bfe4-0aa179c5274d', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-b6fc-40f3-bfe4-0aa179c5274d', 20, NULL, 1799402403844, 'correction', '2027-01-08', 1799402403583, NULL, false, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, '01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', -20000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-b3b2-4d07-b097-b5ed9990bc02", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-aeff-4097-a8d7-305c15d2e642", "totalPaisa": 680000, "partnerItem": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-af05-49f0-a8f4-328dfbc1d31c", "deleted": false, "contactId": "01a2f4bd-aee9-4de2-9e18-133bb3d21ad9", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403496, "occurredAt": 1799402402738, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-b3b2-4d07-b097-b5ed9990bc02", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-aeff-4097-a8d7-305c15d2e642", "totalPaisa": 660000, "partnerItem": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-af05-49f0-a8f4-328dfbc1d31c", "deleted": false, "contactId": "01a2f4bd-aee9-4de2-9e18-133bb3d21ad9", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403496, "occurredAt": 1799402402738, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-b6fc-40f3-bfe4-0aa179c5274d', 22, NULL, 1799402403844, 'correction', '2027-01-08', 1799402403583, NULL, false, '01a2f4bd-aee9-4434-ae36-df168044d8b7', NULL, '01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', 20000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-b3b2-4d07-b097-b5ed9990bc02", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-af05-49f0-a8f4-328dfbc1d31c", "deleted": false, "contactId": "01a2f4bd-aee9-4434-ae36-df168044d8b7", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403020, "occurredAt": 1799402402738, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-b3b2-4d07-b097-b5ed9990bc02", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-af05-49f0-a8f4-328dfbc1d31c", "deleted": false, "contactId": "01a2f4bd-aee9-4434-ae36-df168044d8b7", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403020, "occurredAt": 1799402402738, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-b911-4ff1-b906-71b24d1f0d68', 28, NULL, 1799402404513, 'entry', '2027-01-08', 1799402404113, NULL, false, '01a2f4bd-aee9-4434-ae36-df168044d8b7', NULL, NULL, 50000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-b911-4ff1-b906-71b24d1f0d68', 26, NULL, 1799402404513, 'entry', '2027-01-08', 1799402404113, NULL, false, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, NULL, -50000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-b910-4780-87b3-aaa0543b2e7a', 28, NULL, 1799402404710, 'entry', '2027-01-08', 1799402404112, NULL, false, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, NULL, -50000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-b910-4780-87b3-aaa0543b2e7a', 30, NULL, 1799402404710, 'entry', '2027-01-08', 1799402404112, NULL, false, '01a2f4bd-aee9-4434-ae36-df168044d8b7', NULL, NULL, 50000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-bc6f-46d5-ae86-12473601f874', 34, NULL, 1799402405263, 'saleOrder', '2027-01-08', 1799402404991, NULL, false, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c');
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-bc6f-46d5-ae86-12473601f874', 36, NULL, 1799402405263, 'purchaseOrder', '2027-01-08', 1799402404991, NULL, false, '01a2f4bd-aee9-4434-ae36-df168044d8b7', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c');
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', 42, NULL, 1799402405827, 'purchase', '2027-01-08', 1799402405324, NULL, false, '01a2f4bd-aee9-4434-ae36-df168044d8b7', NULL, NULL, -560000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-bc6f-46d5-ae86-12473601f874', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', 41, NULL, 1799402405827, 'sale', '2027-01-08', 1799402405324, NULL, false, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, NULL, 560000, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-bc6f-46d5-ae86-12473601f874', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c07c-45a5-8c09-fe218d6a12ad', 46, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402406012, 'purchase', '2027-01-08', 1799402406012, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c083-45ed-a154-c71dd046316c', 48, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402406019, 'sale', '2027-01-08', 1799402406019, NULL, false, '01a2f4bd-aeea-450b-8bc4-2b54c18535cd', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c08c-4511-adc5-5ea00c29902a', 49, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402406028, 'saleOrder', '2027-01-08', 1799402406028, NULL, false, '01a2f4bd-aeea-450b-8bc4-2b54c18535cd', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c08f-4927-9a9c-2832901dfd24', 51, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402406031, 'saleReturn', '2027-01-08', 1799402406031, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c09f-409f-9e72-8468723ed9e4', 52, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402406047, 'transfer', '2027-01-08', 1799402406047, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c251-4451-b982-fb02828eaf3b', 65, NULL, 1799402406547, 'purchaseOrder', '2027-01-08', 1799402406482, NULL, false, '01a2f4bd-aee9-4434-ae36-df168044d8b7', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c');
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-c251-4451-b982-fb02828eaf3b', 45, NULL, 1799402406547, 'saleOrder', '2027-01-08', 1799402406482, NULL, false, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c');
INSERT INTO public.documents VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-c289-4163-a2c0-0be11301ba93', 47, NULL, 1799402406587, 'sale', '2027-01-08', 1799402406537, NULL, false, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', NULL, NULL, NULL, '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-bc6f-46d5-ae86-12473601f874', '{01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-c326-4a82-921e-be22d652f273', 68, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402406694, 'entry', '2027-01-08', 1799402406694, NULL, false, '01a2f4bd-aeea-450b-8bc4-2b54c18535cd', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', 'groupMember', '01a2f4bd-c0a6-460b-9fbc-82134d3dc263', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', 'group', '01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', 'groupMember', '01a2f4bd-c0a5-4b2e-adf7-5fb22c8666c7', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', 'groupExpense', '01a2f4bd-c0ab-40f5-9005-3df1ba46051b', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', '01a2f4bd-c0ad-4693-9b93-24abc3438d19');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-c0ab-40f5-9005-3df1ba46051b', '01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', 'expense', '01a2f4bd-c0a5-4b2e-adf7-5fb22c8666c7', 30000, 'equal', '2027-01-08', NULL, false, NULL, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402406060, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-c0a6-460b-9fbc-82134d3dc263', '01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', 'Sumon', 'named', NULL, false, 1799402406161);
INSERT INTO public.group_members VALUES ('01a2f4bd-c0a5-4b2e-adf7-5fb22c8666c7', '01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', 'Rahim', 'joined', '+8801700000031', false, 1799402406161);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-c0a5-4b2e-adf7-5fb22c8666c7', '01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', '01a2f4bd-c0a5-4b2e-adf7-5fb22c8666c7', 'joined', 'Mess', NULL, '63f97301-83b9-4eb0-8c75-b275ea4f77b5', 53, 1799402406161);
INSERT INTO public.group_shares VALUES ('01a2f4bd-c0ab-40f5-9005-3df1ba46051b', '01a2f4bd-c0a5-4b2e-adf7-5fb22c8666c7', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-c0ab-40f5-9005-3df1ba46051b', '01a2f4bd-c0a6-460b-9fbc-82134d3dc263', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-c0a4-4e8b-b7e0-c1ba21595787', 'Mess', '01a2f4bd-c0a5-4b2e-adf7-5fb22c8666c7', 1799402406161);
INSERT INTO public.links VALUES ('01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'active', true, '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 11, '+8801700000032', '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 7, NULL, 1799402402383, '+8801700000031');
INSERT INTO public.mappings VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-b4cc-4eeb-bf40-ca3debf1afd2', 9, NULL, 1799402403020, '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', '01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack', 'Rice', 'sack', '01a2f4bd-aeff-4097-a8d7-305c15d2e642', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-bfc3-49fe-bf56-7a182270d232', 41, NULL, 1799402405827, '01a2f4bd-aee9-4434-ae36-df168044d8b7', '01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack', 'Rice', 'sack', '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 8, 1799402401584);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 9, 1799402401892);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 1, 1799402401892);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 5, 1799402402164);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 11, 1799402402383);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 7, 1799402402383);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 13, 1799402402782);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 8, 1799402402782);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 15, 1799402403020);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 11, 1799402403020);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 16, 1799402403320);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 13, 1799402403320);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 18, 1799402403496);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 17, 1799402403496);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 20, 1799402403596);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 18, 1799402403596);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 23, 1799402403844);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 21, 1799402403844);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 24, 1799402404148);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 23, 1799402404148);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 26, 1799402404273);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 24, 1799402404273);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 27, 1799402404430);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 25, 1799402404430);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 29, 1799402404513);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 27, 1799402404513);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 31, 1799402404710);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 29, 1799402404710);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 30, 1799402404828);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 33, 1799402405038);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 31, 1799402405038);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 35, 1799402405207);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 33, 1799402405207);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 37, 1799402405263);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 35, 1799402405263);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 38, 1799402405368);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 37, 1799402405368);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 39, 1799402405667);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 38, 1799402405667);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 43, 1799402405827);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 42, 1799402405827);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 44, 1799402405827);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 43, 1799402405827);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 49, 1799402406076);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 50, 1799402406106);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 52, 1799402406127);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 57, 1799402406161);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 59, 1799402406197);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 60, 1799402406335);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 62, 1799402406386);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 64, 1799402406490);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 44, 1799402406490);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 66, 1799402406547);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 46, 1799402406547);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 67, 1799402406587);
INSERT INTO public.marks VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', 48, 1799402406587);
INSERT INTO public.marks VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', 68, 1799402406712);
INSERT INTO public.products VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aef1-4f34-8b21-172ddb977ad6', 4, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402401521, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aefe-4756-a7e8-89544bf7508f', 5, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402401534, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aeff-4097-a8d7-305c15d2e642', 4, '84c635b3-94ab-40e8-b1ba-a7bc867e2d1e', 1799402401535, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', 1, '45f416e4-9c0e-4c5d-99eb-34ab7985164c', 1799402401498, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '7caaf6b8-a991-4d93-961a-9906f9f1ae34', 2, '84c635b3-94ab-40e8-b1ba-a7bc867e2d1e', 1799402401502, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', 0, 'send', 'author', 1799402402782, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', 1, 'accept', 'receiver', 1799402403020, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b5d9-4c1a-82b5-1bbeb88af31a', 0, 'send', 'author', 1799402403320, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b5d9-4c1a-82b5-1bbeb88af31a', 1, 'merge', 'receiver', 1799402403496, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b6fc-40f3-bfe4-0aa179c5274d', 0, 'send', 'author', 1799402403596, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b6fc-40f3-bfe4-0aa179c5274d', 1, 'accept', 'receiver', 1799402403844, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b911-4ff1-b906-71b24d1f0d68', 0, 'send', 'author', 1799402404148, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b910-4780-87b3-aaa0543b2e7a', 0, 'send', 'author', 1799402404273, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b911-4ff1-b906-71b24d1f0d68', 1, 'accept', 'receiver', 1799402404513, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b910-4780-87b3-aaa0543b2e7a', 1, 'accept', 'receiver', 1799402404710, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bc6f-46d5-ae86-12473601f874', 0, 'send', 'author', 1799402405038, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bc6f-46d5-ae86-12473601f874', 1, 'promise', 'receiver', 1799402405207, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bc6f-46d5-ae86-12473601f874', 2, 'promise', 'receiver', 1799402405263, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', 0, 'send', 'author', 1799402405368, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', 1, 'requestChange', 'receiver', 1799402405667, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-bc6f-46d5-ae86-12473601f874", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402405324, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', 2, 'revise', 'author', 1799402405827, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-bc6f-46d5-ae86-12473601f874", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402405324, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', 3, 'agree', 'author', 1799402405827, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c251-4451-b982-fb02828eaf3b', 0, 'send', 'author', 1799402406490, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c251-4451-b982-fb02828eaf3b', 1, 'promise', 'receiver', 1799402406547, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c289-4163-a2c0-0be11301ba93', 0, 'send', 'author', 1799402406587, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b5d9-4c1a-82b5-1bbeb88af31a', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402403289, "amountPaisa": 200000}', '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 15, '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 17, 1799402403496, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b3b2-4d07-b097-b5ed9990bc02", "isEarlier": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b3b2-4d07-b097-b5ed9990bc02', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402402738, "totalPaisa": 680000, "discountPaisa": 0}', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 18, '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 16, 1799402403496, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b5d9-4c1a-82b5-1bbeb88af31a", "isEarlier": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b6fc-40f3-bfe4-0aa179c5274d', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402402738, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402402738, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-b3b2-4d07-b097-b5ed9990bc02", "occurredAt": 1799402403583, "amountPaisa": 20000}', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 23, '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 21, 1799402403844, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b911-4ff1-b906-71b24d1f0d68', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402404113, "amountPaisa": 50000}', '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 27, '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 29, 1799402404513, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-b910-4780-87b3-aaa0543b2e7a", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b910-4780-87b3-aaa0543b2e7a', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402404112, "amountPaisa": 50000}', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 31, '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 29, 1799402404710, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bc6f-46d5-ae86-12473601f874', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402404991, "totalPaisa": 1320000, "discountPaisa": 0}', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 37, '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 35, 1799402405263, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bdcc-455d-83d5-4f9cad4a5d38', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-bc6f-46d5-ae86-12473601f874", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402405324, "totalPaisa": 660000, "discountPaisa": 0}', '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 43, '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 44, 1799402405827, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-b3b2-4d07-b097-b5ed9990bc02", "isShared": true, "isAuthors": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c251-4451-b982-fb02828eaf3b', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402406482, "totalPaisa": 2310000, "discountPaisa": 0}', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 66, '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 46, 1799402406547, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c289-4163-a2c0-0be11301ba93', '01a2f4bd-af05-49f0-a8f4-328dfbc1d31c', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-aeff-4097-a8d7-305c15d2e642/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-aef1-4f34-8b21-172ddb977ad6/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-bc6f-46d5-ae86-12473601f874", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402406537, "totalPaisa": 330000, "discountPaisa": 0}', '7caaf6b8-a991-4d93-961a-9906f9f1ae34', '01a2f4bd-aee9-4de2-9e18-133bb3d21ad9', 48, '63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aee9-4434-ae36-df168044d8b7', 67, 1799402406587, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:63f97301-83b9-4eb0-8c75-b275ea4f77b5', 1, 1799488801915);
INSERT INTO public.rate_limits VALUES ('new groups:63f97301-83b9-4eb0-8c75-b275ea4f77b5', 1, 1799488806162);
INSERT INTO public.sessions VALUES ('8107DeLhVZzCcucOuHWOwbvtDatH2LqKF0Byb72Z8-8', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', 1799402401275, '775956b9-380f-40ad-9f95-b257eb4c4705', NULL, 1799402401275);
INSERT INTO public.sessions VALUES ('Xc27J41t3XlQ745zxKPvPRtQN5GdsJUcS-_1FCtSM2o', '7caaf6b8-a991-4d93-961a-9906f9f1ae34', 1799402401330, 'd0682a81-a924-411a-aea2-b76b753c9636', NULL, 1799402401330);
INSERT INTO public.sessions VALUES ('mC6Wbs0ZX7WrsovS-aR4WaY9U01b4dj8qdUETETiZ1A', '63f97301-83b9-4eb0-8c75-b275ea4f77b5', 1799402406249, 'd7106c02-081f-4004-8c5c-19d4dab88e9c', NULL, 1799402406249);
INSERT INTO public.statement_links VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '01a2f4bd-aeea-450b-8bc4-46bf014bada4', 50, NULL, 1799402406106, 'bS7ICEkx6Z229G4Uj78n5y', '01a2f4bd-aeea-450b-8bc4-2b54c18535cd', NULL, 1799402406106, false, NULL, NULL);
INSERT INTO public.users VALUES ('7caaf6b8-a991-4d93-961a-9906f9f1ae34', '+8801700000032', 48, 1, 1799402401330, NULL, 1799402401330, 0);
INSERT INTO public.users VALUES ('63f97301-83b9-4eb0-8c75-b275ea4f77b5', '+8801700000031', 68, 2, 1799402401275, NULL, 1799402406249, 0);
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
ALTER TABLE ONLY public.left_numbers
    ADD CONSTRAINT left_numbers_pkey PRIMARY KEY (id);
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
CREATE INDEX left_numbers_phone_index ON public.left_numbers USING btree (phone);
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
ALTER TABLE ONLY public.left_numbers
    ADD CONSTRAINT left_numbers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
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
