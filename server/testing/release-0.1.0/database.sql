-- What release 0.1.0's server wrote for the phones in phones.json: pg_dump --inserts, without its comments and settings.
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
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    id text NOT NULL,
    updated_at text NOT NULL,
    deleted boolean NOT NULL,
    data jsonb,
    size_bytes integer NOT NULL,
    "position" bigint NOT NULL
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
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    "position" bigint DEFAULT 0 NOT NULL,
    checkpoint uuid
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '3ac1f148ca00e985e0d9e75246eb104d72685a048df32bffe4e486e756185e44', 1799117279034);
INSERT INTO public.attempts VALUES ('15300876-93d2-4f00-b71b-aec95e6daacc', '12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 'send', '2027-01-05 07:40:23.69916+00');
INSERT INTO public.attempts VALUES ('112028de-50ac-4f4f-bd75-0017e051f402', 'b81ac9774b349ced7256dbecab3c369116ba3c1c795b31e832a142ef10f507ed', 'send', '2027-01-05 07:40:23.69916+00');
INSERT INTO public.attempts VALUES ('40580895-a77d-44f2-beec-e3e459757c57', '12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 'send', '2027-01-05 07:40:23.875889+00');
INSERT INTO public.attempts VALUES ('bfa33c7a-d1dd-4e26-8339-fab555d2b611', '12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 'send', '2027-01-05 07:40:24.086522+00');
INSERT INTO public.attempts VALUES ('3dd8125f-1585-46cf-b973-58cda12fe1cd', 'b81ac9774b349ced7256dbecab3c369116ba3c1c795b31e832a142ef10f507ed', 'send', '2027-01-05 07:40:24.086522+00');
INSERT INTO public.checkpoints VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', '09aba10f-cd59-409c-abe7-08b823cad6bd');
INSERT INTO public.checkpoints VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', '5a5e21bd-8ed9-48b1-ab56-a9b063e7d2c6');
INSERT INTO public.checkpoints VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', '892967f8-56d7-4d4a-9211-d61ffb3e254b');
INSERT INTO public.checkpoints VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', '7467f563-f9bb-44c4-902b-db8e7deede95');
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'consent', 'consent', '2027-01-05T09:00:00.000Z', false, '{"consentAt": "2027-01-05T09:00:00.000Z", "wordingVersion": 1}', 59, 1);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'testStart', 'testStart', '2027-01-05T09:00:00.000Z', false, '{"date": "2027-01-05", "earlier": ["2026-11-02"]}', 46, 2);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'unit', 'unit', '2027-01-05T09:00:00.000Z', false, '{"unit": "mmol"}', 15, 3);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'historyDraft', 'historyDraft', '2027-01-05T09:00:00.000Z', false, '{"step": 1, "answers": {"aura": true}}', 34, 4);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'meal', 'breakfast', '2027-01-05T09:00:00.000Z', false, '{"type": "breakfast", "items": [{"name": "żurek", "portion": null}], "eatenAt": "2027-01-05T09:00:00.000Z"}', 100, 5);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'migraineDay', '2027-01-05', '2027-01-05T09:00:00.000Z', false, '{"date": "2027-01-05", "note": "Since noon", "intensity": 6}', 55, 7);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'migraineDay', '2027-01-06', '2027-01-05T09:00:00.000Z', false, '{"date": "2027-01-06", "note": null, "intensity": null}', 50, 8);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'recommendation', 'prefer:eggs', '2027-01-05T09:00:00.000Z', false, '{"tried": true, "dismissed": false}', 32, 9);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'import', '3f0c2a9e-6d1b-4c57-9a40-8e5b7d21c6f3', '2027-01-05T09:00:00.000Z', false, '{"lastAt": "2027-01-05T09:15:00.000Z", "firstAt": "2027-01-05T09:00:00.000Z", "importedAt": "2027-01-05T09:30:00.000Z", "offScaleDays": {"low": [], "high": ["2027-01-05"]}, "readingCount": 4}', 179, 10);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'reading', '2027-01-05T09:40:00.000Z_finger-prick', '2027-01-05T09:00:00.000Z', false, '{"source": "manual", "takenAt": "2027-01-05T09:40:00.000Z", "valueMgdl": 108.096}', 76, 11);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'reading', '2027-01-05T09:00:00.000Z_800', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-01-05T09:00:00.000Z", "importId": "3f0c2a9e-6d1b-4c57-9a40-8e5b7d21c6f3", "valueMgdl": 80}', 121, 12);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'reading', '2027-01-05T09:05:00.000Z_810', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-01-05T09:05:00.000Z", "importId": "3f0c2a9e-6d1b-4c57-9a40-8e5b7d21c6f3", "valueMgdl": 81}', 121, 13);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'reading', '2027-01-05T09:10:00.000Z_820', '1970-01-01T00:00:00.000Z', false, '{"source": "import", "takenAt": "2027-01-05T09:10:00.000Z", "importId": "3f0c2a9e-6d1b-4c57-9a40-8e5b7d21c6f3", "valueMgdl": 82}', 121, 14);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'history', 'history', '2027-01-05T09:00:00.000Z', false, '{"aura": false, "diabetes": false, "dietType": "vegetarian", "heightCm": 170, "pregnant": false, "weightKg": 64, "allergies": [], "completedAt": "2027-01-05T09:00:00.000Z", "eatingDisorder": false, "preventiveMeds": ["topiramate"], "doctorDiagnosis": true, "migraineDaysPerMonth": 5}', 260, 16);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'report', 'report', '2027-01-05T09:00:00.000Z', false, '{"tips": [], "unit": "mgdl", "zone": "Europe/Warsaw", "email": null, "meals": [{"id": "meal-0", "type": "breakfast", "curve": [[0, 90], [30, 93.75], [60, 97.5], [90, 101.25], [120, 105]], "items": [{"name": "porridge", "portion": null}], "rating": "green", "eatenAt": "2027-01-05T09:00:00.000Z", "iaucMgdlMin": 1875, "baselineMgdl": 90}], "mixed": [], "history": {"aura": false, "diabetes": false, "dietType": "vegetarian", "heightCm": 170, "pregnant": false, "weightKg": 64, "allergies": [], "completedAt": "2027-01-05T09:00:00.000Z", "eatingDisorder": false, "preventiveMeds": ["topiramate"], "doctorDiagnosis": true, "migraineDaysPerMonth": 5}, "leftOut": {"gap": 0, "overlap": 0, "inProgress": 0, "noBaseline": 0, "noReadings": 0, "tooFewReadings": 0}, "testEnd": "2027-01-18", "migraine": {"total": {"to": "2027-01-18", "from": "2027-01-05", "migraineDays": 2, "observedDays": 14}, "weeks": [], "last28": {"to": "2027-01-18", "from": "2027-01-05", "migraineDays": 2, "observedDays": 14}, "ratePer30Days": null}, "createdAt": "2027-01-05T09:00:00.000Z", "testStart": "2027-01-05", "unusualDays": {"low": [], "high": []}, "readingCounts": {"import": 121, "manual": 0}}', 1056, 17);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'meal', 'removed', '2027-01-05T09:05:00.000Z', true, NULL, 4, 18);
INSERT INTO public.records VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'reading', '2027-01-05T09:15:00.000Z_830', '2027-01-05T09:50:00.000Z', true, '{"undone": true}', 15, 19);
INSERT INTO public.sessions VALUES ('c34da7ceb735654da263771e5c21c9e6eb76e9b1b86a946f2448e4e7dcb1e626', '8ac59ffe-1d8a-430f-a7fd-be44d27a8943', '2027-02-04 06:40:23.862017+00');
INSERT INTO public.sessions VALUES ('3746d68000cadc12395d701875c8f620a0a86c614e466e1e3e6ccc35fbbaaad4', NULL, '2028-01-05 06:40:24.080376+00');
INSERT INTO public.sign_in_codes VALUES ('b81ac9774b349ced7256dbecab3c369116ba3c1c795b31e832a142ef10f507ed', 'b33059546bc6bfd1f8fbc7894af802e51de0a3d9dec3bcb12035d370aaba9d93', 0, '2027-01-05 06:50:24.086522+00');
INSERT INTO public.users VALUES ('8ac59ffe-1d8a-430f-a7fd-be44d27a8943', 'patient@example.org', '2027-01-05 06:40:23.862017+00', 19, '7467f563-f9bb-44c4-902b-db8e7deede95');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.checkpoints
    ADD CONSTRAINT checkpoints_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_kind_id_pk PRIMARY KEY (user_id, kind, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (address_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX attempts_by_subject ON public.attempts USING btree (subject_hash, purpose);
CREATE INDEX records_by_position ON public.records USING btree (user_id, "position");
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.checkpoints
    ADD CONSTRAINT checkpoints_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
