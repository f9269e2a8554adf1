-- What release 0.2.0's server wrote for the phones in phones.json: pg_dump --inserts, without its comments and settings.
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
CREATE TABLE public.attempts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    subject_hash text NOT NULL,
    purpose text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.checkpoints (
    user_id uuid NOT NULL,
    id uuid NOT NULL
);
CREATE TABLE public.deleted_accounts (
    mark text NOT NULL
);
CREATE TABLE public.long_codes (
    address_hash text NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.photos (
    user_id uuid NOT NULL,
    id text NOT NULL,
    jpeg bytea NOT NULL
);
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    id text NOT NULL,
    updated_at text NOT NULL,
    deleted boolean NOT NULL,
    data jsonb,
    size_bytes integer NOT NULL,
    "position" bigint NOT NULL,
    lineage jsonb
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    address_hash text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.support_messages (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    from_support boolean NOT NULL,
    text text NOT NULL,
    sent_at timestamp with time zone DEFAULT now() NOT NULL,
    "position" bigint NOT NULL
);
CREATE SEQUENCE public.support_messages_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.support_messages_position_seq OWNED BY public.support_messages."position";
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    "position" bigint DEFAULT 0 NOT NULL,
    checkpoint uuid,
    former_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    stored_bytes bigint DEFAULT 0 NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
ALTER TABLE ONLY public.support_messages ALTER COLUMN "position" SET DEFAULT nextval('public.support_messages_position_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '3ac1f148ca00e985e0d9e75246eb104d72685a048df32bffe4e486e756185e44', 1799117279034);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '5682672ae085294695bb950023f94213ae7c1523938604f06c386c0b68bfb62c', 1799130565609);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, '38e3492291f8d22535fde5f13c39d22a9ac21f977142e172ec535d3aa086f5aa', 1799131055025);
INSERT INTO drizzle.__drizzle_migrations VALUES (4, '85f10d458e49a2a4a4ca441c31ff0375777939b89cdc952577578814af53b8e9', 1799131637490);
INSERT INTO drizzle.__drizzle_migrations VALUES (5, '89919371cd30614dacaccb1413515fd41adbac42c3ab20c5904bca117f106b18', 1799132462430);
INSERT INTO drizzle.__drizzle_migrations VALUES (6, 'e83033ba524507b9b7facb529c7dc7ca025f9a7248450e9bfcaccfeb4f9b71d1', 1799134629004);
INSERT INTO drizzle.__drizzle_migrations VALUES (7, '7aadeffb92e8aab271711a1de3da4cb4202eb1e83a7b3d8557a4eb1f8ad562bc', 1799143393043);
INSERT INTO public.attempts VALUES ('f27144b5-8593-4cda-b7f4-642ead79a3c1', '12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 'send', '2027-01-05 17:44:48.103939+00');
INSERT INTO public.attempts VALUES ('35c649ce-d1f3-4574-890d-bb8bd20c9ae1', '12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 'send', '2027-01-05 17:45:13.584036+00');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'b1b7d530-8836-4f85-838b-b74f5d300aa1');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'fe71d58a-9411-4914-ac13-63c2e885b0f5');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'ae3c860c-cfb1-4f97-97b5-08d1a8bc8708');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'cc28521f-454a-4e60-b755-5a0d8d2b29ee');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', '0e9c13a4-1ca8-4a03-a224-8e17a54d779a');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'e02f683c-0316-427b-b422-5cf8f64b00a8');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'e5e7b351-8bf4-4016-bfb2-876cc2e407a1');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'c1ccd344-a5ad-4b04-9e65-e2148d2dba65');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', '581e9379-c7e6-442c-bd8a-86ef7db23599');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', '34dd5bd6-22bc-4cfe-b2a7-a43026c66615');
INSERT INTO public.checkpoints VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', '89637094-8f21-47bb-a4ba-afe251290e63');
INSERT INTO public.deleted_accounts VALUES ('5aeb250f8d6498b445b5c0653485e242054244d21351ae04456d0c2763427775');
INSERT INTO public.photos VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', '733aa13e-49e2-444a-bc60-4fc70cad3a06', '\xffd8ffe000104a46494600010100000100010000ffe201d84943435f50524f46494c45000101000001c800000000043000006d6e74725247422058595a2007e00001000100000000000061637370000000000000000000000000000000000000000000000000000000010000f6d6000100000000d32d0000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000964657363000000f0000000247258595a00000114000000146758595a00000128000000146258595a0000013c00000014777470740000015000000014725452430000016400000028675452430000016400000028625452430000016400000028637072740000018c0000003c6d6c756300000000000000010000000c656e5553000000080000001c007300520047004258595a200000000000006fa2000038f50000039058595a2000000000000062990000b785000018da58595a2000000000000024a000000f840000b6cf58595a20000000000000f6d6000100000000d32d706172610000000000040000000266660000f2a700000d59000013d000000a5b00000000000000006d6c756300000000000000010000000c656e5553000000200000001c0047006f006f0067006c006500200049006e0063002e00200032003000310036ffdb004300080606070605080707070909080a0c140d0c0b0b0c1912130f141d1a1f1e1d1a1c1c20242e2720222c231c1c2837292c30313434341f27393d38323c2e333432ffdb0043010909090c0b0c180d0d1832211c213232323232323232323232323232323232323232323232323232323232323232323232323232323232323232323232323232ffc00011080018002003012200021101031101ffc4001500010100000000000000000000000000000003ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000006ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0098097588000000003fffd9');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'consent', 'consent', '2027-03-01T06:00:00.000Z', false, '{"consentAt": "2027-03-01T06:00:00.000Z", "wordingVersion": 1}', 162, 1, '[{"by": "68a553b7", "atMs": 1803880800000, "parts": ["consentAt", "wordingVersion"], "stampMs": 1803880800000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'testStart', 'testStart', '2027-03-01T06:00:00.000Z', false, '{"date": "2027-03-01", "earlier": []}', 125, 3, '[{"by": "68a553b7", "atMs": 1803880800000, "parts": ["date", "earlier"], "stampMs": 1803880800000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'history', 'history', '2027-03-01T06:00:00.000Z', false, '{"sex": null, "aura": false, "name": null, "diabetes": false, "dietType": "omnivore", "heightCm": 170, "pregnant": false, "weightKg": 65.5, "acuteMeds": [], "allergies": ["Kiwi"], "birthDate": null, "completedAt": "2027-03-01T06:00:00.000Z", "contraception": null, "eatingDisorder": false, "preventiveMeds": ["Topiramate 25 mg", "Magnesium"], "doctorDiagnosis": true, "earlierPreventives": [], "caffeineDrinksPerDay": null, "migraineDaysPerMonth": 5, "otherHeadacheDaysPerMonth": null}', 691, 4, '[{"by": "68a553b7", "atMs": 1803880800000, "parts": ["doctorDiagnosis", "migraineDaysPerMonth", "preventiveMeds/0/Topiramate 25 mg", "preventiveMeds/0/Magnesium", "dietType", "allergies/0/Kiwi", "heightCm", "weightKg", "completedAt"], "stampMs": 1803880800000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'historyDraft', 'historyDraft', '2027-03-01T06:00:00.003Z', true, NULL, 79, 5, '[{"by": "68a553b7", "atMs": 1803880800000, "parts": [], "stampMs": 1803880800003}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', '923d0a3a-8533-4746-b7d7-fd7d0caee49a', '2027-03-15T09:00:00.000Z', false, '{"type": "breakfast", "zone": "Europe/Berlin", "items": [{"name": "Eggs", "portion": null}, {"name": "Spinach", "portion": null}], "eatenAt": "2027-03-01T07:00:00.000Z", "photoId": null}', 301, 6, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/Eggs", "items/0/Spinach", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', '07b63849-99aa-4088-8bfa-0ca6b4a969f6', '2027-03-15T09:00:00.000Z', false, '{"type": "dinner", "zone": "Europe/Berlin", "items": [{"name": "Salmon", "portion": null}], "eatenAt": "2027-03-13T18:00:00.000Z", "photoId": null}', 250, 7, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/Salmon", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', '77dfd80e-7cc2-41f2-b435-d1bfed6601b7', '2027-03-15T09:00:00.000Z', false, '{"type": "breakfast", "zone": "Europe/Berlin", "items": [{"name": "Cornflakes", "portion": null}], "eatenAt": "2027-03-04T07:00:00.000Z", "photoId": null}', 261, 8, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/Cornflakes", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', '7e2d0677-74a6-4269-b47e-78ae994e3d4c', '2027-03-15T09:00:00.000Z', false, '{"type": "lunch", "zone": "Europe/Berlin", "items": [{"name": "żurek", "portion": null}], "eatenAt": "2027-03-05T12:00:00.000Z", "photoId": null}', 249, 9, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/żurek", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', '8766a0de-360f-49bc-a627-5a176b6ff26b', '2027-03-15T09:00:00.000Z', false, '{"type": "breakfast", "zone": "Europe/Berlin", "items": [{"name": "Cornflakes", "portion": null}], "eatenAt": "2027-03-03T07:00:00.000Z", "photoId": null}', 261, 10, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/Cornflakes", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', '8f543e65-d315-44a3-8e0e-0868976055a0', '2027-03-15T09:00:00.000Z', false, '{"type": "breakfast", "zone": "Europe/Berlin", "items": [{"name": "eggs", "portion": null}, {"name": "Spinach", "portion": null}], "eatenAt": "2027-03-02T07:00:00.000Z", "photoId": null}', 301, 11, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/eggs", "items/0/Spinach", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', 'd24dac4a-1da7-4efc-9294-04d2da2832a7', '2027-03-15T09:00:00.000Z', false, '{"type": "dinner", "zone": "Europe/Berlin", "items": [{"name": "Salmon", "portion": null}], "eatenAt": "2027-03-07T18:00:00.000Z", "photoId": null}', 250, 12, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/Salmon", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', 'd4e825cb-e16e-4da0-8218-075a67ab46d1', '2027-03-15T09:00:00.000Z', false, '{"type": "lunch", "zone": "Europe/Berlin", "items": [{"name": "борщ", "portion": null}], "eatenAt": "2027-03-06T12:00:00.000Z", "photoId": null}', 253, 13, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/борщ", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'unit', 'unit', '2027-03-15T09:00:00.000Z', false, '{"unit": "mgdl"}', 96, 14, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["unit"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'programme', 'programme', '2027-03-15T09:00:00.000Z', false, '{"start": "2027-03-15"}', 104, 15, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["start"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'week', '1', '2027-03-15T09:00:00.000Z', false, '{"change": {"id": "limit:cornflakes", "foods": [], "sentence": "Have cornflakes less often"}, "number": 1}', 190, 16, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["number", "change"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'report', '09aa05ae-1204-4c70-aa88-c73508c1409e', '2027-03-15T09:00:00.000Z', false, '{"tips": [{"id": "1", "kind": "prefer", "foods": ["eggs", "spinach"], "counts": {"red": 0, "amber": 0, "green": 2}, "mealIds": ["923d0a3a-8533-4746-b7d7-fd7d0caee49a", "8f543e65-d315-44a3-8e0e-0868976055a0"], "strength": "hint"}, {"id": "2", "kind": "prefer", "foods": ["salmon"], "counts": {"red": 0, "amber": 0, "green": 2}, "mealIds": ["d24dac4a-1da7-4efc-9294-04d2da2832a7", "07b63849-99aa-4088-8bfa-0ca6b4a969f6"], "strength": "hint"}, {"id": "3", "kind": "limit", "foods": ["cornflakes"], "counts": {"red": 2, "amber": 0, "green": 0}, "mealIds": ["8766a0de-360f-49bc-a627-5a176b6ff26b", "77dfd80e-7cc2-41f2-b435-d1bfed6601b7"], "strength": "hint"}, {"id": "4", "kind": "pattern", "foods": [], "counts": {"red": 2, "amber": 0, "green": 2}, "mealIds": ["923d0a3a-8533-4746-b7d7-fd7d0caee49a", "8f543e65-d315-44a3-8e0e-0868976055a0", "8766a0de-360f-49bc-a627-5a176b6ff26b", "77dfd80e-7cc2-41f2-b435-d1bfed6601b7"], "strength": "hint"}], "unit": "mgdl", "zone": "Europe/Berlin", "diary": {"days": [], "start": "2027-03-01", "today": "2027-03-15", "weeks": [], "intakes": [], "adviceFrom": "2027-03-15"}, "email": "patient@example.org", "meals": [{"id": "923d0a3a-8533-4746-b7d7-fd7d0caee49a", "type": "breakfast", "zone": "Europe/Berlin", "curve": [[0, 90], [30, 120], [60, 110], [90, 100], [120, 95]], "items": [{"name": "Eggs", "portion": null}, {"name": "Spinach", "portion": null}], "rating": "green", "eatenAt": "2027-03-01T07:00:00.000Z", "iaucMgdlMin": 1875, "baselineMgdl": 90}, {"id": "8f543e65-d315-44a3-8e0e-0868976055a0", "type": "breakfast", "zone": "Europe/Berlin", "curve": [[0, 90], [30, 120], [60, 110], [90, 100], [120, 95]], "items": [{"name": "eggs", "portion": null}, {"name": "Spinach", "portion": null}], "rating": "green", "eatenAt": "2027-03-02T07:00:00.000Z", "iaucMgdlMin": 1875, "baselineMgdl": 90}, {"id": "d4e825cb-e16e-4da0-8218-075a67ab46d1", "type": "lunch", "zone": "Europe/Berlin", "curve": [[0, 90], [30, 120], [60, 110], [90, 100], [120, 95]], "items": [{"name": "борщ", "portion": null}], "rating": "green", "eatenAt": "2027-03-06T12:00:00.000Z", "iaucMgdlMin": 1875, "baselineMgdl": 90}, {"id": "d24dac4a-1da7-4efc-9294-04d2da2832a7", "type": "dinner", "zone": "Europe/Berlin", "curve": [[0, 90], [30, 120], [60, 110], [90, 100], [120, 95]], "items": [{"name": "Salmon", "portion": null}], "rating": "green", "eatenAt": "2027-03-07T18:00:00.000Z", "iaucMgdlMin": 1875, "baselineMgdl": 90}, {"id": "07b63849-99aa-4088-8bfa-0ca6b4a969f6", "type": "dinner", "zone": "Europe/Berlin", "curve": [[0, 90], [30, 120], [60, 110], [90, 100], [120, 95]], "items": [{"name": "Salmon", "portion": null}], "rating": "green", "eatenAt": "2027-03-13T18:00:00.000Z", "iaucMgdlMin": 1875, "baselineMgdl": 90}, {"id": "7e2d0677-74a6-4269-b47e-78ae994e3d4c", "type": "lunch", "zone": "Europe/Berlin", "curve": [[0, 90], [30, 130], [60, 130], [90, 110], [120, 90]], "items": [{"name": "żurek", "portion": null}], "rating": "amber", "eatenAt": "2027-03-05T12:00:00.000Z", "iaucMgdlMin": 3000, "baselineMgdl": 90}, {"id": "8766a0de-360f-49bc-a627-5a176b6ff26b", "type": "breakfast", "zone": "Europe/Berlin", "curve": [[0, 90], [30, 160], [60, 150], [90, 130], [120, 90]], "items": [{"name": "Cornflakes", "portion": null}], "rating": "red", "eatenAt": "2027-03-03T07:00:00.000Z", "iaucMgdlMin": 5100, "baselineMgdl": 90}, {"id": "77dfd80e-7cc2-41f2-b435-d1bfed6601b7", "type": "breakfast", "zone": "Europe/Berlin", "curve": [[0, 90], [30, 160], [60, 150], [90, 130], [120, 90]], "items": [{"name": "Cornflakes", "portion": null}], "rating": "red", "eatenAt": "2027-03-04T07:00:00.000Z", "iaucMgdlMin": 5100, "baselineMgdl": 90}], "mixed": [], "advice": {"ideas": [{"dish": {"type": "breakfast", "items": [{"name": "Cornflakes", "portion": null}], "mealId": "77dfd80e-7cc2-41f2-b435-d1bfed6601b7", "forecast": {"low": 626, "high": 6219, "typical": 2698, "chanceLarge": 0.295, "chanceSmall": 0.366}, "ratedIds": ["77dfd80e-7cc2-41f2-b435-d1bfed6601b7", "8766a0de-360f-49bc-a627-5a176b6ff26b"]}, "food": "Cornflakes", "gentler": ["porridge", "bran cereal"]}], "light": [{"type": "breakfast", "items": [{"name": "eggs", "portion": null}, {"name": "Spinach", "portion": null}], "mealId": "8f543e65-d315-44a3-8e0e-0868976055a0", "forecast": {"low": 0, "high": 2614, "typical": 669, "chanceLarge": 0.029, "chanceSmall": 0.831}, "ratedIds": ["8f543e65-d315-44a3-8e0e-0868976055a0", "923d0a3a-8533-4746-b7d7-fd7d0caee49a"]}], "swaps": [], "backed": ["1", "2"], "steady": [{"type": "dinner", "items": [{"name": "Salmon", "portion": null}], "mealId": "07b63849-99aa-4088-8bfa-0ca6b4a969f6", "forecast": {"low": 0, "high": 2381, "typical": 554, "chanceLarge": 0.022, "chanceSmall": 0.859}, "ratedIds": ["07b63849-99aa-4088-8bfa-0ca6b4a969f6", "d24dac4a-1da7-4efc-9294-04d2da2832a7"]}], "gentlest": [], "portions": []}, "glucose": {"sensor": null, "profile": [], "peakMgdl": 160}, "history": {"sex": null, "aura": false, "name": null, "diabetes": false, "dietType": "omnivore", "heightCm": 170, "pregnant": false, "weightKg": 65.5, "acuteMeds": [], "allergies": ["Kiwi"], "birthDate": null, "completedAt": "2027-03-01T06:00:00.000Z", "contraception": null, "eatingDisorder": false, "preventiveMeds": ["Topiramate 25 mg", "Magnesium"], "doctorDiagnosis": true, "earlierPreventives": [], "caffeineDrinksPerDay": null, "migraineDaysPerMonth": 5, "otherHeadacheDaysPerMonth": null}, "leftOut": {"gap": 0, "overlap": 0, "inProgress": 0, "noBaseline": 0, "noReadings": 0, "tooFewReadings": 0}, "testEnd": "2027-03-14", "migraine": {"total": {"to": "2027-03-15", "from": "2027-03-01", "migraineDays": 0, "observedDays": 0}, "weeks": [], "last28": {"to": "2027-03-15", "from": "2027-02-16", "migraineDays": 0, "observedDays": 0}, "ratePer30Days": null}, "createdAt": "2027-03-15T09:00:00.000Z", "testStart": "2027-03-01", "unusualDays": {"low": [], "high": []}, "readingCounts": {"import": 40, "manual": 0}}', 5612, 17, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["zone", "unit", "email", "history", "unusualDays", "glucose", "testStart", "testEnd", "meals", "leftOut", "readingCounts", "tips", "mixed", "advice", "createdAt", "migraine", "diary"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'foodCorrection', 'abf33444-cd9f-4ed4-85df-007f7cbd5561', '2027-03-15T09:00:00.000Z', false, '{"name": "Chips", "meaning": {"is": "food", "food": "crisps"}}', 147, 18, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["name", "meaning"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-06T13:00:00.000Z_1100', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-06T13:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 110}', 117, 47, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'import', '2027-03-01T07:00:00.000Z_900_40', '2027-03-15T09:00:00.000Z', false, '{"zone": "Europe/Berlin", "spans": [{"lastAt": "2027-03-04T09:00:00.000Z", "firstAt": "2027-03-01T07:00:00.000Z"}, {"lastAt": "2027-03-06T14:00:00.000Z", "firstAt": "2027-03-05T12:00:00.000Z"}, {"lastAt": "2027-03-07T20:00:00.000Z", "firstAt": "2027-03-07T18:00:00.000Z"}, {"lastAt": "2027-03-13T20:00:00.000Z", "firstAt": "2027-03-13T18:00:00.000Z"}], "lastAt": "2027-03-13T20:00:00.000Z", "firstAt": "2027-03-01T07:00:00.000Z", "importedAt": "2027-03-15T09:00:00.000Z", "offScaleDays": {"low": [], "high": []}, "readingCount": 40}', 652, 19, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["importedAt", "firstAt", "lastAt", "spans", "readingCount", "offScaleDays", "zone"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-01T07:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-01T07:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 20, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-01T07:30:00.000Z_1200', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-01T07:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 120}', 117, 21, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-01T08:00:00.000Z_1100', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-01T08:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 110}', 117, 22, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-01T08:30:00.000Z_1000', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-01T08:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 100}', 117, 23, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-01T09:00:00.000Z_950', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-01T09:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 95}', 116, 24, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-02T07:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-02T07:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 25, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-02T07:30:00.000Z_1200', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-02T07:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 120}', 117, 26, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-02T08:00:00.000Z_1100', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-02T08:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 110}', 117, 27, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-02T08:30:00.000Z_1000', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-02T08:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 100}', 117, 28, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-02T09:00:00.000Z_950', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-02T09:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 95}', 116, 29, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-03T07:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-03T07:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 30, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-03T07:30:00.000Z_1600', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-03T07:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 160}', 117, 31, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-03T08:00:00.000Z_1500', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-03T08:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 150}', 117, 32, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-03T08:30:00.000Z_1300', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-03T08:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 130}', 117, 33, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-03T09:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-03T09:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 34, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-04T07:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-04T07:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 35, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-04T07:30:00.000Z_1600', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-04T07:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 160}', 117, 36, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-04T08:00:00.000Z_1500', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-04T08:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 150}', 117, 37, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-04T08:30:00.000Z_1300', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-04T08:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 130}', 117, 38, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-04T09:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-04T09:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 39, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-05T12:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-05T12:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 40, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-05T12:30:00.000Z_1300', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-05T12:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 130}', 117, 41, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-05T13:00:00.000Z_1300', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-05T13:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 130}', 117, 42, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-05T13:30:00.000Z_1100', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-05T13:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 110}', 117, 43, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-05T14:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-05T14:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 44, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-06T12:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-06T12:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 45, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-06T12:30:00.000Z_1200', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-06T12:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 120}', 117, 46, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-06T13:30:00.000Z_1000', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-06T13:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 100}', 117, 48, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-06T14:00:00.000Z_950', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-06T14:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 95}', 116, 49, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-07T18:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-07T18:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 50, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-07T18:30:00.000Z_1200', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-07T18:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 120}', 117, 51, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-07T19:00:00.000Z_1100', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-07T19:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 110}', 117, 52, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-07T19:30:00.000Z_1000', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-07T19:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 100}', 117, 53, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-07T20:00:00.000Z_950', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-07T20:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 95}', 116, 54, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-13T18:00:00.000Z_900', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-13T18:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 90}', 116, 55, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-13T18:30:00.000Z_1200', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-13T18:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 120}', 117, 56, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-13T19:00:00.000Z_1100', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-13T19:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 110}', 117, 57, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-13T19:30:00.000Z_1000', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-13T19:30:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 100}', 117, 58, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-13T20:00:00.000Z_950', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-03-13T20:00:00.000Z", "importId": "2027-03-01T07:00:00.000Z_900_40", "valueMgdl": 95}', 116, 59, NULL);
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'reading', '2027-03-15T06:00:00.000Z_a5bdbfd0-b1eb-4034-9396-bcce4599aa94', '2027-03-15T09:00:00.000Z', false, '{"zone": "Europe/Berlin", "source": "manual", "takenAt": "2027-03-15T06:00:00.000Z", "valueMgdl": 101}', 207, 60, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["takenAt", "valueMgdl", "zone", "source"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', '98e782fa-4a22-40a0-b066-2a1747c0d800', '2027-03-15T09:00:00.000Z', false, '{"type": "breakfast", "zone": "Europe/Berlin", "items": [{"name": "Soup", "portion": null}, {"name": "Chips", "portion": null}], "eatenAt": "2027-03-15T05:00:00.000Z", "photoId": "733aa13e-49e2-444a-bc60-4fc70cad3a06"}', 341, 61, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["eatenAt", "type", "items/0/Soup", "items/0/Chips", "zone", "photoId"], "stampMs": 1805101200000}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'meal', 'c3777c01-1521-4fd0-a9d7-ad8deb07c239', '2027-03-15T09:00:00.001Z', true, NULL, 79, 62, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": [], "stampMs": 1805101200001}]');
INSERT INTO public.records VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'supportRead', 'supportRead', '2027-03-15T09:00:00.000Z', false, '{"upTo": "2027-01-05T16:44:57.957Z"}', 116, 63, '[{"by": "68a553b7", "atMs": 1805101200000, "parts": ["upTo"], "stampMs": 1805101200000}]');
INSERT INTO public.sessions VALUES ('e03ae7dedf8f678210e44e4704b17603f95298bc0ec932d9967b62991b039af6', '74a33bf8-3e11-4c3d-bda3-cc6afe461092', '2027-02-04 16:44:48.599777+00');
INSERT INTO public.sessions VALUES ('b9684a77c3e320d050967cd320215051e5ac06f0ae1aa3253076c6b75befb013', NULL, '2028-01-05 16:45:13.607071+00');
INSERT INTO public.support_messages VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', '70163d7d-95ae-4b8a-b9be-ba616c4fb784', false, 'Which file does my sensor make?', '2027-01-05 16:44:57.864615+00', 1);
INSERT INTO public.support_messages VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'ebd9dfbc-6365-474f-a242-250e66080c0c', true, 'A CSV file.', '2027-01-05 16:44:57.95757+00', 2);
INSERT INTO public.users VALUES ('74a33bf8-3e11-4c3d-bda3-cc6afe461092', 'patient@example.org', '2027-01-05 16:44:48.599777+00', 63, '89637094-8f21-47bb-a4ba-afe251290e63', '{}', 28757);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 7, true);
SELECT pg_catalog.setval('public.support_messages_position_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.checkpoints
    ADD CONSTRAINT checkpoints_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.deleted_accounts
    ADD CONSTRAINT deleted_accounts_pkey PRIMARY KEY (mark);
ALTER TABLE ONLY public.long_codes
    ADD CONSTRAINT long_codes_address_hash_code_hash_pk PRIMARY KEY (address_hash, code_hash);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_kind_id_pk PRIMARY KEY (user_id, kind, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (address_hash);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_position_unique UNIQUE ("position");
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX attempts_by_subject ON public.attempts USING btree (subject_hash, purpose);
CREATE INDEX meals_by_time ON public.records USING btree (user_id, ((((data ->> 'eatenAt'::text) || '_'::text) || id))) WHERE ((kind = 'meal'::text) AND (NOT deleted));
CREATE INDEX records_but_imported ON public.records USING btree (user_id, "position") WHERE (NOT ((kind = 'reading'::text) AND (id ~ '^[0-9].*Z_[0-9]+$'::text)));
CREATE INDEX records_by_position ON public.records USING btree (user_id, "position");
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.checkpoints
    ADD CONSTRAINT checkpoints_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
