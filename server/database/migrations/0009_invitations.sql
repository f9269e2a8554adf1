CREATE TABLE "invitations" (
	"code" text PRIMARY KEY NOT NULL,
	"accounts_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
