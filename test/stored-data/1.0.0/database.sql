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
CREATE TABLE public.conflicts (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    lost jsonb NOT NULL,
    resolved boolean NOT NULL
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
    CONSTRAINT contact_type CHECK ((type = ANY (ARRAY['customer'::text, 'supplier'::text, 'personal'::text])))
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
    cost_paisa bigint,
    partner_item text,
    counted_at bigint,
    item_index integer,
    reason text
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
    jpeg bytea NOT NULL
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
    CONSTRAINT one_profile CHECK ((id = owner_id))
);
CREATE TABLE public.proposal_events (
    proposal_id uuid NOT NULL,
    "position" integer NOT NULL,
    action text NOT NULL,
    by text NOT NULL,
    at bigint NOT NULL,
    note text,
    terms jsonb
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
    CONSTRAINT proposal_revision CHECK ((revision > 0)),
    CONSTRAINT proposal_status CHECK ((status = ANY (ARRAY['sent'::text, 'changeRequested'::text, 'accepted'::text, 'rejected'::text, 'cancelled'::text])))
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at bigint NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    created_at bigint NOT NULL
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
    phone text NOT NULL,
    version bigint DEFAULT 0 NOT NULL,
    last_seat bigint DEFAULT 0 NOT NULL,
    created_at bigint NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'b3096033b516b5ac09a81d69fbed20e5d8a4a93ac3b0a4dbe9dcd14570a27ebc', 1799363115085);
INSERT INTO public.contacts VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d741-4c0c-8f0b-8d812cbf732a', 2, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532034, 'করিম', NULL, 'customer', NULL, false);
INSERT INTO public.contacts VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d748-4a1a-a85d-58177a109a85', 3, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532040, 'Haji Traders', '+8801700000012', 'supplier', NULL, false);
INSERT INTO public.contacts VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', '01a2f27b-d749-4869-93fa-6923e14ae255', 3, '120900a1-8a8e-4207-b9be-de98a6df2fbb', 1799364532041, 'Rahim Store', '+8801700000011', 'customer', NULL, false);
INSERT INTO public.devices VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 9);
INSERT INTO public.devices VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', '120900a1-8a8e-4207-b9be-de98a6df2fbb', 2);
INSERT INTO public.document_items VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d744-4a16-b79e-8b3e765999da', 0, '01a2f27b-d743-4f1c-b722-cca262931119', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d746-4b4d-9e70-b5154cbc571a', 0, '01a2f27b-d743-4f1c-b722-cca262931119', 'Rice', 'kg', 1000, 4000, NULL, 7500, 30000, 6600, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d816-4207-bd87-9477226a9bcd', 0, '01a2f27b-d743-4f1c-b722-cca262931119', 'Rice', 'kg', 1000, 50000, NULL, 6800, 340000, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', '01a2f27b-d816-4207-bd87-9477226a9bcd', 0, NULL, 'Rice', 'kg', 1000, 50000, NULL, 6800, 340000, NULL, NULL, '01a2f27b-d743-4f1c-b722-cca262931119/1000/kg', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '00000000-0000-4000-8000-000000000001', 5, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532031, 'cashAdjustment', '2027-01-08', 1799364532031, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, NULL, 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d742-4434-a124-24db4d9d1a24', 6, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532034, 'entry', '2027-01-08', 1799364532034, NULL, false, '01a2f27b-d741-4c0c-8f0b-8d812cbf732a', NULL, NULL, 120000, NULL, NULL, NULL, NULL, NULL, 'gave', 120000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d744-4a16-b79e-8b3e765999da', 7, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532036, 'count', '2027-01-08', 1799364532036, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d746-4b4d-9e70-b5154cbc571a', 8, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532038, 'sale', '2027-01-08', 1799364532038, NULL, false, '01a2f27b-d741-4c0c-8f0b-8d812cbf732a', NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 30000, 10000, NULL);
INSERT INTO public.documents VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d747-4645-9b45-2e120c8a9d29', 9, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532040, 'expense', '2027-01-08', 1799364532040, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 5000, 'cash', NULL, NULL, 'transport', NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d816-4207-bd87-9477226a9bcd', 15, NULL, 1799364532337, 'purchase', '2027-01-08', 1799364532246, NULL, false, '01a2f27b-d748-4a1a-a85d-58177a109a85', NULL, NULL, -340000, '01a2f27b-d749-4b6c-974c-e8c96dffc149', 'accepted', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-2', 0, 340000, 0, NULL);
INSERT INTO public.documents VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', '01a2f27b-d816-4207-bd87-9477226a9bcd', 7, NULL, 1799364532337, 'sale', '2027-01-08', 1799364532246, NULL, false, '01a2f27b-d749-4869-93fa-6923e14ae255', NULL, NULL, 340000, '01a2f27b-d749-4b6c-974c-e8c96dffc149', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-2', 0, 340000, 0, NULL);
INSERT INTO public.documents VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d85f-4e34-a4e0-06f6df52013e', 17, NULL, 1799364532370, 'entry', '2027-01-08', 1799364532319, NULL, false, '01a2f27b-d748-4a1a-a85d-58177a109a85', NULL, NULL, NULL, '01a2f27b-d749-4b6c-974c-e8c96dffc149', 'waiting', 'me', NULL, NULL, 'gave', 100000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f27b-d860-4db3-975a-0fa548bd096b', '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 'groupMember', '01a2f27b-d862-4475-ab0e-b74771f06543', 21);
INSERT INTO public.group_deliveries VALUES ('01a2f27b-d860-4db3-975a-0fa548bd096b', '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 'group', '01a2f27b-d860-4db3-975a-0fa548bd096b', 22);
INSERT INTO public.group_deliveries VALUES ('01a2f27b-d860-4db3-975a-0fa548bd096b', '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 'groupMember', '01a2f27b-d861-424f-9f1a-63149ab41cda', 23);
INSERT INTO public.group_deliveries VALUES ('01a2f27b-d860-4db3-975a-0fa548bd096b', '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 'groupExpense', '01a2f27b-d863-4035-b942-bd940596e9c3', 25);
INSERT INTO public.group_edits VALUES ('01a2f27b-d860-4db3-975a-0fa548bd096b', '01a2f27b-d864-474f-a67a-1f108d453221');
INSERT INTO public.group_expenses VALUES ('01a2f27b-d863-4035-b942-bd940596e9c3', '01a2f27b-d860-4db3-975a-0fa548bd096b', 'expense', '01a2f27b-d861-424f-9f1a-63149ab41cda', 60000, 'equal', '2027-01-08', NULL, false, NULL, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532321);
INSERT INTO public.group_members VALUES ('01a2f27b-d862-4475-ab0e-b74771f06543', '01a2f27b-d860-4db3-975a-0fa548bd096b', 'Babul', 'named', NULL, false, 1799364532385);
INSERT INTO public.group_members VALUES ('01a2f27b-d861-424f-9f1a-63149ab41cda', '01a2f27b-d860-4db3-975a-0fa548bd096b', 'Owner', 'joined', '+8801700000011', false, 1799364532385);
INSERT INTO public.group_memberships VALUES ('01a2f27b-d861-424f-9f1a-63149ab41cda', '01a2f27b-d860-4db3-975a-0fa548bd096b', '01a2f27b-d861-424f-9f1a-63149ab41cda', 'joined', 'Mess', NULL, '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 19, 1799364532385);
INSERT INTO public.group_shares VALUES ('01a2f27b-d863-4035-b942-bd940596e9c3', '01a2f27b-d861-424f-9f1a-63149ab41cda', 30000);
INSERT INTO public.group_shares VALUES ('01a2f27b-d863-4035-b942-bd940596e9c3', '01a2f27b-d862-4475-ab0e-b74771f06543', 30000);
INSERT INTO public.groups VALUES ('01a2f27b-d860-4db3-975a-0fa548bd096b', 'Mess', '01a2f27b-d861-424f-9f1a-63149ab41cda', 1799364532385);
INSERT INTO public.links VALUES ('01a2f27b-d749-4b6c-974c-e8c96dffc149', 'active', true, '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d748-4a1a-a85d-58177a109a85', 12, '+8801700000012', '751fd0d8-72b5-4551-b704-c68786b5ffa9', '01a2f27b-d749-4869-93fa-6923e14ae255', 5, NULL, 1799364532184);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 1, 1799364531936);
INSERT INTO public.marks VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', 1, 1799364532014);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 9, 1799364532047);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 10, 1799364532087);
INSERT INTO public.marks VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', 2, 1799364532087);
INSERT INTO public.marks VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', 3, 1799364532152);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 12, 1799364532184);
INSERT INTO public.marks VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', 5, 1799364532184);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 14, 1799364532260);
INSERT INTO public.marks VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', 6, 1799364532260);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 16, 1799364532337);
INSERT INTO public.marks VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', 8, 1799364532337);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 18, 1799364532370);
INSERT INTO public.marks VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', 9, 1799364532370);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 23, 1799364532385);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 25, 1799364532424);
INSERT INTO public.marks VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 26, 1799364532448);
INSERT INTO public.product_packs VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d743-4f1c-b722-cca262931119', 0, 'sack', 50000, 360000, NULL, '{}');
INSERT INTO public.products VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d743-4f1c-b722-cca262931119', 4, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364532035, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{8941100500392}', false, false);
INSERT INTO public.profiles VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 1, '76d9cadb-1b6f-4e7b-96e1-93f95d813088', 1799364531927, 'Owner', 'Rahim Store', 'en', false);
INSERT INTO public.profiles VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', '751fd0d8-72b5-4551-b704-c68786b5ffa9', 1, '120900a1-8a8e-4207-b9be-de98a6df2fbb', 1799364532008, 'Owner', 'Haji Traders', 'en', false);
INSERT INTO public.proposal_events VALUES ('01a2f27b-d816-4207-bd87-9477226a9bcd', 0, 'send', 'author', 1799364532260, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f27b-d816-4207-bd87-9477226a9bcd', 1, 'accept', 'receiver', 1799364532337, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f27b-d85f-4e34-a4e0-06f6df52013e', 0, 'send', 'author', 1799364532370, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f27b-d816-4207-bd87-9477226a9bcd', '01a2f27b-d749-4b6c-974c-e8c96dffc149', 'purchase', 'accepted', 1, 340000, '{"date": "2027-01-08", "kind": "purchase", "mode": "credit", "items": [{"qty": 50000, "name": "Rice", "unit": "kg", "factor": 1000, "barcode": "8941100500392", "itemKey": "01a2f27b-d743-4f1c-b722-cca262931119/1000/kg", "baseUnit": "kg", "totalPaisa": 340000, "unitPricePaisa": 6800}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799364532246, "totalPaisa": 340000, "discountPaisa": 0}', '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d748-4a1a-a85d-58177a109a85', 16, '751fd0d8-72b5-4551-b704-c68786b5ffa9', '01a2f27b-d749-4869-93fa-6923e14ae255', 8, 1799364532337);
INSERT INTO public.proposals VALUES ('01a2f27b-d85f-4e34-a4e0-06f6df52013e', '01a2f27b-d749-4b6c-974c-e8c96dffc149', 'entry', 'sent', 1, 100000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799364532319, "amountPaisa": 100000}', '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d748-4a1a-a85d-58177a109a85', 18, '751fd0d8-72b5-4551-b704-c68786b5ffa9', '01a2f27b-d749-4869-93fa-6923e14ae255', 9, 1799364532370);
INSERT INTO public.rate_limits VALUES ('invitations:22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 1, 1799450932093);
INSERT INTO public.rate_limits VALUES ('new groups:22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 1, 1799450932386);
INSERT INTO public.sessions VALUES ('51yLigZXX2L1TFptJ0s9dNXDFKG1CycHVos2RTKJVo8', '22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', 1799364531803);
INSERT INTO public.sessions VALUES ('kttZy_bvw363q50WtVC4coDDVrDMbDfYQ4bGKatH81Q', '751fd0d8-72b5-4551-b704-c68786b5ffa9', 1799364531990);
INSERT INTO public.statement_links VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '01a2f27b-d741-4c0c-8f0b-0ae80d3cfa98', 26, NULL, 1799364532448, 'I1yWg9BlBOALpBjUyMG5f3', '01a2f27b-d741-4c0c-8f0b-8d812cbf732a', NULL, 1799364532448, false);
INSERT INTO public.users VALUES ('751fd0d8-72b5-4551-b704-c68786b5ffa9', '+8801700000012', 9, 1, 1799364531990);
INSERT INTO public.users VALUES ('22b51a90-eccc-4d0c-b45c-adfabc2f6ca2', '+8801700000011', 26, 1, 1799364531803);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conflicts
    ADD CONSTRAINT conflicts_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_owner_id_id_pk PRIMARY KEY (owner_id, id);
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
CREATE INDEX conflicts_owner_id_version_index ON public.conflicts USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX contacts_owner_id_version_index ON public.contacts USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX documents_owner_id_contact_id_date_index ON public.documents USING btree (owner_id, contact_id, date) WHERE (contact_id IS NOT NULL);
CREATE INDEX documents_owner_id_corrects_id_index ON public.documents USING btree (owner_id, corrects_id) WHERE (corrects_id IS NOT NULL);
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
