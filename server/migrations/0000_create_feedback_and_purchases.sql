CREATE TYPE "public"."feedback_category" AS ENUM('request', 'bug');--> statement-breakpoint
CREATE TYPE "public"."purchase_status" AS ENUM('purchased', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."purchase_store" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"install_id" uuid NOT NULL,
	"idempotency_key" text,
	"category" "feedback_category" NOT NULL,
	"text" text NOT NULL,
	"app_version" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "feedback_install_id_idempotency_key_unique" UNIQUE("install_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store" "purchase_store" NOT NULL,
	"store_key" text NOT NULL,
	"lookup_id" text NOT NULL,
	"status" "purchase_status" NOT NULL,
	"restore_code" text NOT NULL,
	"install_id" uuid NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_restore_code_unique" UNIQUE("restore_code"),
	CONSTRAINT "purchases_store_store_key_unique" UNIQUE("store","store_key")
);
