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
INSERT INTO public.conflicts VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 'b6df9bc9-21c9-48f1-9369-d1737bb3b532', 62, NULL, 1799402411656, '{"type": "contact", "record": {"id": "01a2f4bd-b452-42cd-9e47-2d32275f2280", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402411604, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 2, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402402896, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 30, '78f7ac32-961a-4844-91fb-685ba10d6315', 1799402409577, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402409577}}', NULL, '[{"itemKey": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b452-42cd-9e47-2d32275f2280', 61, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402411604, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402411604, "ownPrices": 1799402410588, "priceList": 1799402410588, "creditLimitPaisa": 1799402410588}}', 'wholesale', '[{"itemKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '04587b08-b799-429d-bed1-1b9ac4c9803d', 11);
INSERT INTO public.devices VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '6352d16d-323f-458b-aba9-63c92ab0b83d', 1);
INSERT INTO public.devices VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '98248fd6-7798-4744-ab84-4e752d5debf8', 29);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b46c-49e4-8c43-849b22e849da', 0, '01a2f4bd-b462-4595-a058-9b1a15000d70', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b4a5-4c41-86bc-e162755ae255', 0, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-bdc1-4a6f-89a5-c88882db643d', 0, '01a2f4bd-b462-4595-a058-9b1a15000d70', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-bdc1-4a6f-89a5-c88882db643d', 0, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-cf23-45cf-8387-e4f798435aec', 0, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-cf23-45cf-8387-e4f798435aec', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-d041-40bd-8ae8-c6e2132a018b', 0, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d041-40bd-8ae8-c6e2132a018b', 0, '01a2f4bd-b462-4595-a058-9b1a15000d70', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d25a-43d9-b269-391947012bd8', 0, '01a2f4bd-b498-41ef-967b-84e4976e2fd0', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d25d-4e2b-9bf3-9d73a4fb41cb', 0, '01a2f4bd-b462-4595-a058-9b1a15000d70', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d25d-4e2b-9bf3-9d73a4fb41cb', 1, '01a2f4bd-b498-41ef-967b-84e4976e2fd0', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d26e-4b70-9d17-f03d035d279d', 0, '01a2f4bd-b462-4595-a058-9b1a15000d70', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d280-4b42-9104-9d5c72ec6aab', 0, '01a2f4bd-b462-4595-a058-9b1a15000d70', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d78c-49a0-abf2-c5d6b4d546f8', 0, '01a2f4bd-b462-4595-a058-9b1a15000d70', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-d78c-49a0-abf2-c5d6b4d546f8', 0, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-d894-4a3f-9d7e-dded84683f62', 0, '01a2f4bd-b499-44d7-9b2b-ab9fa5537435', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b437-44c3-b6a7-8380c2d036da', 6, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402402872, 'cashAdjustment', '2027-01-08', 1799402402872, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b442-49f0-9175-0296c0a78a61', 7, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402402894, 'cashAdjustment', '2027-01-08', 1799402402894, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b46c-49e4-8c43-849b22e849da', 8, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402402924, 'count', '2027-01-08', 1799402402924, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b4a5-4c41-86bc-e162755ae255', 5, '78f7ac32-961a-4844-91fb-685ba10d6315', 1799402402981, 'count', '2027-01-08', 1799402402981, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-c0cc-4361-8a9a-34dfd9558f39', 14, NULL, 1799402406599, 'entry', '2027-01-08', 1799402406092, NULL, true, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, NULL, NULL, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-bdc1-4a6f-89a5-c88882db643d', 21, NULL, 1799402407676, 'purchase', '2027-01-08', 1799402405313, NULL, false, '01a2f4bd-b450-44e9-95b3-05cd98007685', NULL, NULL, -480000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-c396-489c-96a4-e52dc9191725', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-bdc1-4a6f-89a5-c88882db643d', 19, NULL, 1799402407676, 'sale', '2027-01-08', 1799402405313, NULL, false, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, NULL, 480000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-c396-489c-96a4-e52dc9191725', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-c396-489c-96a4-e52dc9191725', 22, NULL, 1799402407676, 'correction', '2027-01-08', 1799402406822, NULL, false, '01a2f4bd-b450-44e9-95b3-05cd98007685', NULL, '01a2f4bd-bdc1-4a6f-89a5-c88882db643d', 20000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-bdc1-4a6f-89a5-c88882db643d", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-b462-4595-a058-9b1a15000d70", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-b4b5-45ec-ab41-f27c05419bef", "deleted": false, "contactId": "01a2f4bd-b450-44e9-95b3-05cd98007685", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402405682, "occurredAt": 1799402405313, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-bdc1-4a6f-89a5-c88882db643d", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-b462-4595-a058-9b1a15000d70", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-b4b5-45ec-ab41-f27c05419bef", "deleted": false, "contactId": "01a2f4bd-b450-44e9-95b3-05cd98007685", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402405682, "occurredAt": 1799402405313, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-c396-489c-96a4-e52dc9191725', 20, NULL, 1799402407676, 'correction', '2027-01-08', 1799402406822, NULL, false, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, '01a2f4bd-bdc1-4a6f-89a5-c88882db643d', -20000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-bdc1-4a6f-89a5-c88882db643d", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435", "totalPaisa": 680000, "partnerItem": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-b4b5-45ec-ab41-f27c05419bef", "deleted": false, "contactId": "01a2f4bd-b451-4b79-a43e-bd780b3793e1", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402406599, "occurredAt": 1799402405313, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-bdc1-4a6f-89a5-c88882db643d", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435", "totalPaisa": 660000, "partnerItem": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-b4b5-45ec-ab41-f27c05419bef", "deleted": false, "contactId": "01a2f4bd-b451-4b79-a43e-bd780b3793e1", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402406599, "occurredAt": 1799402405313, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-c960-4869-977f-fff6cabf66b9', 26, NULL, 1799402409151, 'entry', '2027-01-08', 1799402408288, NULL, false, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, NULL, -50000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-c960-4869-977f-fff6cabf66b9', 28, NULL, 1799402409151, 'entry', '2027-01-08', 1799402408288, NULL, false, '01a2f4bd-b450-44e9-95b3-05cd98007685', NULL, NULL, 50000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-c95f-439a-ab3c-f9d158d6b511', 30, NULL, 1799402409447, 'entry', '2027-01-08', 1799402408288, NULL, false, '01a2f4bd-b450-44e9-95b3-05cd98007685', NULL, NULL, 50000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-c95f-439a-ab3c-f9d158d6b511', 28, NULL, 1799402409447, 'entry', '2027-01-08', 1799402408288, NULL, false, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, NULL, -50000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-cf23-45cf-8387-e4f798435aec', 34, NULL, 1799402409996, 'saleOrder', '2027-01-08', 1799402409763, NULL, false, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef');
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-cf23-45cf-8387-e4f798435aec', 36, NULL, 1799402409996, 'purchaseOrder', '2027-01-08', 1799402409763, NULL, false, '01a2f4bd-b450-44e9-95b3-05cd98007685', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef');
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-d041-40bd-8ae8-c6e2132a018b', 41, NULL, 1799402410392, 'sale', '2027-01-08', 1799402410049, NULL, false, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, NULL, 560000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-cf23-45cf-8387-e4f798435aec', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d041-40bd-8ae8-c6e2132a018b', 42, NULL, 1799402410392, 'purchase', '2027-01-08', 1799402410049, NULL, false, '01a2f4bd-b450-44e9-95b3-05cd98007685', NULL, NULL, -560000, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-cf23-45cf-8387-e4f798435aec', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d25a-43d9-b269-391947012bd8', 46, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402410587, 'purchase', '2027-01-08', 1799402410587, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d25d-4e2b-9bf3-9d73a4fb41cb', 48, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402410589, 'sale', '2027-01-08', 1799402410589, NULL, false, '01a2f4bd-b452-42cd-9e47-2d32275f2280', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d26e-4b70-9d17-f03d035d279d', 49, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402410606, 'saleOrder', '2027-01-08', 1799402410606, NULL, false, '01a2f4bd-b452-42cd-9e47-2d32275f2280', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d280-4b42-9104-9d5c72ec6aab', 51, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402410624, 'saleReturn', '2027-01-08', 1799402410624, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d28f-492f-a235-a3d549ca12e3', 52, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402410639, 'transfer', '2027-01-08', 1799402410639, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d78c-49a0-abf2-c5d6b4d546f8', 65, NULL, 1799402412237, 'purchaseOrder', '2027-01-08', 1799402411921, NULL, false, '01a2f4bd-b450-44e9-95b3-05cd98007685', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef');
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-d78c-49a0-abf2-c5d6b4d546f8', 45, NULL, 1799402412237, 'saleOrder', '2027-01-08', 1799402411921, NULL, false, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef');
INSERT INTO public.documents VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-d894-4a3f-9d7e-dded84683f62', 47, NULL, 1799402412466, 'sale', '2027-01-08', 1799402412180, NULL, false, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', NULL, NULL, NULL, '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-cf23-45cf-8387-e4f798435aec', '{01a2f4bd-d041-40bd-8ae8-c6e2132a018b}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-db30-45b7-bf55-6a1f1529051a', 68, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402412848, 'entry', '2027-01-08', 1799402412848, NULL, false, '01a2f4bd-b452-42cd-9e47-2d32275f2280', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-d296-4654-8efe-4b119d29401f', 'f34b8ed1-e253-4344-b765-50be6cede8da', 'groupMember', '01a2f4bd-d298-4e94-ae1e-2cad446655f5', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-d296-4654-8efe-4b119d29401f', 'f34b8ed1-e253-4344-b765-50be6cede8da', 'group', '01a2f4bd-d296-4654-8efe-4b119d29401f', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-d296-4654-8efe-4b119d29401f', 'f34b8ed1-e253-4344-b765-50be6cede8da', 'groupMember', '01a2f4bd-d297-47a1-940b-b03580d81caf', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-d296-4654-8efe-4b119d29401f', 'f34b8ed1-e253-4344-b765-50be6cede8da', 'groupExpense', '01a2f4bd-d299-4f92-885b-2b35ca66d687', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-d296-4654-8efe-4b119d29401f', '01a2f4bd-d29a-4227-8c7e-9385ba4499be');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-d299-4f92-885b-2b35ca66d687', '01a2f4bd-d296-4654-8efe-4b119d29401f', 'expense', '01a2f4bd-d297-47a1-940b-b03580d81caf', 30000, 'equal', '2027-01-08', NULL, false, NULL, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402410649, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-d298-4e94-ae1e-2cad446655f5', '01a2f4bd-d296-4654-8efe-4b119d29401f', 'Sumon', 'named', NULL, false, 1799402410873);
INSERT INTO public.group_members VALUES ('01a2f4bd-d297-47a1-940b-b03580d81caf', '01a2f4bd-d296-4654-8efe-4b119d29401f', 'Rahim', 'joined', '+8801700000031', false, 1799402410873);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-d297-47a1-940b-b03580d81caf', '01a2f4bd-d296-4654-8efe-4b119d29401f', '01a2f4bd-d297-47a1-940b-b03580d81caf', 'joined', 'Mess', NULL, 'f34b8ed1-e253-4344-b765-50be6cede8da', 53, 1799402410873);
INSERT INTO public.group_shares VALUES ('01a2f4bd-d299-4f92-885b-2b35ca66d687', '01a2f4bd-d297-47a1-940b-b03580d81caf', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-d299-4f92-885b-2b35ca66d687', '01a2f4bd-d298-4e94-ae1e-2cad446655f5', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-d296-4654-8efe-4b119d29401f', 'Mess', '01a2f4bd-d297-47a1-940b-b03580d81caf', 1799402410873);
INSERT INTO public.links VALUES ('01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'active', true, 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 11, '+8801700000032', '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 7, NULL, 1799402404694, '+8801700000031');
INSERT INTO public.mappings VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-bf32-48b7-9621-a31613b53272', 9, NULL, 1799402405682, '01a2f4bd-b451-4b79-a43e-bd780b3793e1', '01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack', 'Rice', 'sack', '01a2f4bd-b499-44d7-9b2b-ab9fa5537435', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-d198-4332-ba80-e7832c2b2af7', 41, NULL, 1799402410392, '01a2f4bd-b450-44e9-95b3-05cd98007685', '01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack', 'Rice', 'sack', '01a2f4bd-b462-4595-a058-9b1a15000d70', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 8, 1799402403206);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 9, 1799402403694);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 1, 1799402403694);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 5, 1799402404263);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 11, 1799402404694);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 7, 1799402404694);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 13, 1799402405435);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 8, 1799402405435);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 15, 1799402405682);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 11, 1799402405682);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 16, 1799402406170);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 13, 1799402406170);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 18, 1799402406599);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 17, 1799402406599);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 20, 1799402407207);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 18, 1799402407207);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 23, 1799402407676);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 21, 1799402407676);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 24, 1799402408371);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 23, 1799402408371);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 26, 1799402408692);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 24, 1799402408692);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 27, 1799402408991);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 25, 1799402408991);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 29, 1799402409151);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 27, 1799402409151);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 31, 1799402409447);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 29, 1799402409447);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 30, 1799402409618);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 33, 1799402409797);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 31, 1799402409797);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 35, 1799402409949);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 33, 1799402409949);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 37, 1799402409996);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 35, 1799402409996);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 38, 1799402410135);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 37, 1799402410135);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 39, 1799402410314);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 38, 1799402410314);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 44, 1799402410392);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 43, 1799402410392);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 49, 1799402410669);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 50, 1799402410770);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 52, 1799402410828);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 57, 1799402410873);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 59, 1799402411009);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 60, 1799402411495);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 62, 1799402411656);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 64, 1799402411974);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 44, 1799402411974);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 66, 1799402412237);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 46, 1799402412237);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 67, 1799402412466);
INSERT INTO public.marks VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', 48, 1799402412466);
INSERT INTO public.marks VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 68, 1799402412902);
INSERT INTO public.products VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b462-4595-a058-9b1a15000d70', 4, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402402922, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b498-41ef-967b-84e4976e2fd0', 5, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402402968, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b499-44d7-9b2b-ab9fa5537435', 4, '78f7ac32-961a-4844-91fb-685ba10d6315', 1799402402969, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', 'f34b8ed1-e253-4344-b765-50be6cede8da', 1, '16745c99-d183-43f9-90c0-0fefdf24f110', 1799402402855, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '4e99bf0f-0654-470b-8a2c-c3901cb0046d', 2, '78f7ac32-961a-4844-91fb-685ba10d6315', 1799402402858, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bdc1-4a6f-89a5-c88882db643d', 0, 'send', 'author', 1799402405435, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bdc1-4a6f-89a5-c88882db643d', 1, 'accept', 'receiver', 1799402405682, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c0cc-4361-8a9a-34dfd9558f39', 0, 'send', 'author', 1799402406170, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c0cc-4361-8a9a-34dfd9558f39', 1, 'merge', 'receiver', 1799402406599, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c396-489c-96a4-e52dc9191725', 0, 'send', 'author', 1799402407207, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c396-489c-96a4-e52dc9191725', 1, 'accept', 'receiver', 1799402407676, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c960-4869-977f-fff6cabf66b9', 0, 'send', 'author', 1799402408371, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c95f-439a-ab3c-f9d158d6b511', 0, 'send', 'author', 1799402408692, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c960-4869-977f-fff6cabf66b9', 1, 'accept', 'receiver', 1799402409151, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c95f-439a-ab3c-f9d158d6b511', 1, 'accept', 'receiver', 1799402409447, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-cf23-45cf-8387-e4f798435aec', 0, 'send', 'author', 1799402409797, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-cf23-45cf-8387-e4f798435aec', 1, 'promise', 'receiver', 1799402409949, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-cf23-45cf-8387-e4f798435aec', 2, 'promise', 'receiver', 1799402409996, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d041-40bd-8ae8-c6e2132a018b', 0, 'send', 'author', 1799402410135, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d041-40bd-8ae8-c6e2132a018b', 1, 'requestChange', 'receiver', 1799402410314, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-cf23-45cf-8387-e4f798435aec", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402410049, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d041-40bd-8ae8-c6e2132a018b', 2, 'revise', 'author', 1799402410392, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-cf23-45cf-8387-e4f798435aec", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402410049, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d041-40bd-8ae8-c6e2132a018b', 3, 'agree', 'author', 1799402410392, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d78c-49a0-abf2-c5d6b4d546f8', 0, 'send', 'author', 1799402411974, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d78c-49a0-abf2-c5d6b4d546f8', 1, 'promise', 'receiver', 1799402412237, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d894-4a3f-9d7e-dded84683f62', 0, 'send', 'author', 1799402412466, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c0cc-4361-8a9a-34dfd9558f39', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402406092, "amountPaisa": 200000}', '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 15, 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 17, 1799402406599, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-bdc1-4a6f-89a5-c88882db643d", "isEarlier": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bdc1-4a6f-89a5-c88882db643d', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402405313, "totalPaisa": 680000, "discountPaisa": 0}', 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 18, '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 16, 1799402406599, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-c0cc-4361-8a9a-34dfd9558f39", "isEarlier": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c396-489c-96a4-e52dc9191725', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402405313, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402405313, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-bdc1-4a6f-89a5-c88882db643d", "occurredAt": 1799402406822, "amountPaisa": 20000}', 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 23, '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 21, 1799402407676, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c960-4869-977f-fff6cabf66b9', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402408288, "amountPaisa": 50000}', '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 27, 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 29, 1799402409151, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-c95f-439a-ab3c-f9d158d6b511", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c95f-439a-ab3c-f9d158d6b511', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402408288, "amountPaisa": 50000}', 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 31, '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 29, 1799402409447, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-cf23-45cf-8387-e4f798435aec', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402409763, "totalPaisa": 1320000, "discountPaisa": 0}', 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 37, '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 35, 1799402409996, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-d041-40bd-8ae8-c6e2132a018b', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-cf23-45cf-8387-e4f798435aec", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402410049, "totalPaisa": 660000, "discountPaisa": 0}', '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 43, 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 44, 1799402410392, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-bdc1-4a6f-89a5-c88882db643d", "isShared": true, "isAuthors": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-d78c-49a0-abf2-c5d6b4d546f8', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402411921, "totalPaisa": 2310000, "discountPaisa": 0}', 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 66, '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 46, 1799402412237, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-d894-4a3f-9d7e-dded84683f62', '01a2f4bd-b4b5-45ec-ab41-f27c05419bef', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b499-44d7-9b2b-ab9fa5537435/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-b462-4595-a058-9b1a15000d70/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-cf23-45cf-8387-e4f798435aec", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402412180, "totalPaisa": 330000, "discountPaisa": 0}', '4e99bf0f-0654-470b-8a2c-c3901cb0046d', '01a2f4bd-b451-4b79-a43e-bd780b3793e1', 48, 'f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b450-44e9-95b3-05cd98007685', 67, 1799402412466, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:f34b8ed1-e253-4344-b765-50be6cede8da', 1, 1799488803735);
INSERT INTO public.rate_limits VALUES ('new groups:f34b8ed1-e253-4344-b765-50be6cede8da', 1, 1799488810875);
INSERT INTO public.sessions VALUES ('Shh59Ri9f8OLBjD_v4LlB-iTr93_uA9MnvzGpCMnHtQ', 'f34b8ed1-e253-4344-b765-50be6cede8da', 1799402402295, 'a0900a4a-5188-4fce-98c2-9dc9103d3a60', NULL, 1799402402295);
INSERT INTO public.sessions VALUES ('CIB2V-NoS4Dk66wNU6Z3ZOJphVsx1gsGqQXjJbjwCeA', '4e99bf0f-0654-470b-8a2c-c3901cb0046d', 1799402402502, 'f30cd786-d7d7-4b92-8e70-60b106abb755', NULL, 1799402402502);
INSERT INTO public.sessions VALUES ('YZ07ufdoUQcFVk5Pz4S1w5NNKWeeb3OP_l2IscPd1qw', 'f34b8ed1-e253-4344-b765-50be6cede8da', 1799402411231, '8bb27135-4235-4b9a-a881-d5024f0e52ca', NULL, 1799402411231);
INSERT INTO public.statement_links VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '01a2f4bd-b452-42cd-9e47-2e65ef3b7a97', 50, NULL, 1799402410770, 'S87MlbZA003h5G6LUAvZBE', '01a2f4bd-b452-42cd-9e47-2d32275f2280', NULL, 1799402410770, false, NULL, NULL);
INSERT INTO public.users VALUES ('4e99bf0f-0654-470b-8a2c-c3901cb0046d', '+8801700000032', 48, 1, 1799402402502, NULL, 1799402402502, 0);
INSERT INTO public.users VALUES ('f34b8ed1-e253-4344-b765-50be6cede8da', '+8801700000031', 68, 2, 1799402402295, NULL, 1799402411231, 0);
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
