CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"email" text NOT NULL,
	"address" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"supervisor_id" uuid,
	"active" boolean NOT NULL,
	"territory" text NOT NULL,
	"password_hash" text NOT NULL,
	"has_been_rep" boolean NOT NULL,
	"scope_version" integer NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "material_pages" (
	"material_id" uuid NOT NULL,
	"page" integer NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "material_pages_material_id_page_pk" PRIMARY KEY("material_id","page")
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "physicians" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"name" text NOT NULL,
	"specialty" text NOT NULL,
	"institution" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"phone" text NOT NULL,
	"office_hours" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"status" text NOT NULL,
	"created_by" uuid NOT NULL,
	"external_id" text,
	"merged_into" uuid,
	"review_reason" text,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"field_times" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"name" text NOT NULL,
	"presentation" text NOT NULL,
	"external_id" text,
	"active" boolean NOT NULL,
	"signature_required" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"title" text NOT NULL,
	"product_ids" uuid[] NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"material_url" text,
	"description" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"rep_id" uuid NOT NULL,
	"date" date NOT NULL,
	"type" text NOT NULL,
	"text" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"read_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "objectives" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"rep_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"metric" text NOT NULL,
	"target" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pings" (
	"rep_id" uuid NOT NULL,
	"op_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "pings_rep_id_op_id_pk" PRIMARY KEY("rep_id","op_id")
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"rep_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"rep_id" uuid NOT NULL,
	"date" date NOT NULL,
	"stops" jsonb NOT NULL,
	"planned_stops" integer NOT NULL,
	"completed_stops" integer NOT NULL,
	CONSTRAINT "routes_rep_id_date_unique" UNIQUE("rep_id","date")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"rep_id" uuid NOT NULL,
	"physician_id" uuid NOT NULL,
	"route_id" uuid,
	"status" text NOT NULL,
	"local_date" date NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"start_lat" double precision,
	"start_lng" double precision,
	"accuracy_m" double precision,
	"fix_at" timestamp(3) with time zone,
	"mocked" boolean NOT NULL,
	"distance_from_physician_m" double precision,
	"outcome" text,
	"product_ids_presented" uuid[] NOT NULL,
	"promotion_ids" uuid[] NOT NULL,
	"note" text NOT NULL,
	"next_step" text NOT NULL,
	"miss_reason" text,
	"deliveries" jsonb NOT NULL,
	"receipt" jsonb,
	"corrections" jsonb NOT NULL,
	"flags" text[] NOT NULL,
	"units" integer NOT NULL,
	"minutes" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_allocations" (
	"external_id" text PRIMARY KEY NOT NULL,
	"stock_lot_id" uuid NOT NULL,
	"qty" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"product_id" uuid NOT NULL,
	"rep_id" uuid NOT NULL,
	"lot" text NOT NULL,
	"expiry" date NOT NULL,
	"qty_on_hand" bigint NOT NULL,
	"qty_received" bigint NOT NULL,
	CONSTRAINT "lots_never_negative" CHECK (qty_on_hand >= 0)
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tick" bigint NOT NULL,
	"stock_lot_id" uuid NOT NULL,
	"rep_id" uuid NOT NULL,
	"type" text NOT NULL,
	"qty" integer NOT NULL,
	"visit_id" uuid,
	"reason" text,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"product_id" uuid NOT NULL,
	"territory" text NOT NULL,
	"period" text NOT NULL,
	"units" bigint NOT NULL,
	"amount" numeric NOT NULL,
	CONSTRAINT "sales_period_territory_product_id_pk" PRIMARY KEY("period","territory","product_id")
);
--> statement-breakpoint
CREATE TABLE "clock" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"tick" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "op_log" (
	"user_id" uuid NOT NULL,
	"op_id" uuid NOT NULL,
	CONSTRAINT "op_log_user_id_op_id_pk" PRIMARY KEY("user_id","op_id")
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"collection" text NOT NULL,
	"record_id" uuid NOT NULL,
	"rep_id" uuid,
	"at" timestamp(3) with time zone NOT NULL,
	"tick" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"token_secret" text NOT NULL,
	"epoch" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "material_pages" ADD CONSTRAINT "material_pages_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_id_index" ON "refresh_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_failures_email_address_index" ON "sign_in_failures" USING btree ("email","address");--> statement-breakpoint
CREATE INDEX "users_tick_index" ON "users" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "users_supervisor_id_index" ON "users" USING btree ("supervisor_id");--> statement-breakpoint
CREATE INDEX "physicians_tick_index" ON "physicians" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "physicians_external_id_index" ON "physicians" USING btree ("external_id") WHERE external_id is not null;--> statement-breakpoint
CREATE INDEX "products_tick_index" ON "products" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "products_external_id_index" ON "products" USING btree ("external_id");--> statement-breakpoint
CREATE INDEX "promotions_tick_index" ON "promotions" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "log_entries_tick_index" ON "log_entries" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "log_entries_rep_id_tick_index" ON "log_entries" USING btree ("rep_id","tick");--> statement-breakpoint
CREATE INDEX "messages_from_user_id_tick_index" ON "messages" USING btree ("from_user_id","tick");--> statement-breakpoint
CREATE INDEX "messages_to_user_id_tick_index" ON "messages" USING btree ("to_user_id","tick");--> statement-breakpoint
CREATE INDEX "objectives_tick_index" ON "objectives" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "objectives_rep_id_tick_index" ON "objectives" USING btree ("rep_id","tick");--> statement-breakpoint
CREATE INDEX "pings_at_index" ON "pings" USING btree ("at");--> statement-breakpoint
CREATE INDEX "routes_tick_index" ON "routes" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "routes_rep_id_tick_index" ON "routes" USING btree ("rep_id","tick");--> statement-breakpoint
CREATE INDEX "routes_figures_index" ON "routes" USING btree ("rep_id","date","planned_stops","completed_stops");--> statement-breakpoint
CREATE INDEX "visits_rep_id_tick_index" ON "visits" USING btree ("rep_id","tick");--> statement-breakpoint
CREATE INDEX "visits_local_date_index" ON "visits" USING btree ("local_date");--> statement-breakpoint
CREATE INDEX "visits_physician_id_index" ON "visits" USING btree ("physician_id");--> statement-breakpoint
CREATE INDEX "visits_flagged_index" ON "visits" USING btree ("local_date") WHERE cardinality(flags) > 0;--> statement-breakpoint
CREATE INDEX "visits_figures_index" ON "visits" USING btree ("rep_id","local_date","status","physician_id","outcome","units","minutes");--> statement-breakpoint
CREATE INDEX "lots_tick_index" ON "lots" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "lots_rep_id_tick_index" ON "lots" USING btree ("rep_id","tick");--> statement-breakpoint
CREATE INDEX "movements_rep_id_tick_index" ON "movements" USING btree ("rep_id","tick");--> statement-breakpoint
CREATE INDEX "removals_tick_index" ON "removals" USING btree ("tick");--> statement-breakpoint
CREATE INDEX "removals_record_id_index" ON "removals" USING btree ("record_id");