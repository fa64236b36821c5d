import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Modulo 11 with weights 2 to 9 from the right. A character is worth its
    -- ASCII code minus 48, which also covers the alphanumeric CNPJ.
    CREATE FUNCTION calculate_cnpj_check_digit(base text) RETURNS text
    LANGUAGE sql IMMUTABLE
    RETURN (
      SELECT CASE WHEN remainder < 2 THEN '0' ELSE (11 - remainder)::text END
      FROM (
        SELECT sum((ascii(substr(reverse(base), i + 1, 1)) - 48) * (2 + i % 8)) % 11
          AS remainder
        FROM generate_series(0, length(base) - 1) AS i
      ) AS checksum
    );

    CREATE FUNCTION create_company(
      company_name text, cnpj text, admin_email text, admin_name text
    ) RETURNS uuid LANGUAGE plpgsql AS $$
    DECLARE
      normalized_cnpj text := upper(regexp_replace(cnpj, '[./[:space:]-]', '', 'g'));
      normalized_email text := lower(trim(admin_email));
      new_company_id uuid;
    BEGIN
      IF num_nulls(company_name, cnpj, admin_email, admin_name) > 0 THEN
        RAISE 'company_name, cnpj, admin_email and admin_name must not be null';
      END IF;
      IF length(trim(company_name)) NOT BETWEEN 1 AND 120 THEN
        RAISE 'company_name must have 1 to 120 characters, received "%"', company_name;
      END IF;
      IF length(trim(admin_name)) NOT BETWEEN 1 AND 120 THEN
        RAISE 'admin_name must have 1 to 120 characters, received "%"', admin_name;
      END IF;
      IF normalized_cnpj !~ '^[0-9A-Z]{12}[0-9]{2}$'
        OR normalized_cnpj = repeat(left(normalized_cnpj, 1), 14)
        OR right(normalized_cnpj, 2) <> calculate_cnpj_check_digit(left(normalized_cnpj, 12))
          || calculate_cnpj_check_digit(left(normalized_cnpj, 13))
      THEN
        RAISE 'cnpj must be a valid CNPJ, received "%"', cnpj;
      END IF;
      IF EXISTS (SELECT FROM companies WHERE tax_id = normalized_cnpj) THEN
        RAISE 'A company with CNPJ "%" is already registered', cnpj;
      END IF;
      -- The addresses that sign-in accepts.
      IF normalized_email
        !~ '^([a-z0-9_''+-]+[.]?)*[a-z0-9_+-]@([a-z0-9][a-z0-9-]*[.])+[a-z]{2,}$'
      THEN
        RAISE 'admin_email must be an e-mail address, received "%"', admin_email;
      END IF;

      INSERT INTO companies (name, tax_id) VALUES (trim(company_name), normalized_cnpj)
        RETURNING id INTO new_company_id;
      INSERT INTO settings (company_id) VALUES (new_company_id);
      INSERT INTO order_counters (company_id) VALUES (new_company_id);
      INSERT INTO users (email, name) VALUES (normalized_email, trim(admin_name))
        ON CONFLICT (auth_id) DO NOTHING;
      INSERT INTO memberships (company_id, user_id, name, role)
        SELECT new_company_id, id, trim(admin_name), 'admin'
        FROM users WHERE auth_id = normalized_email;
      RETURN new_company_id;
    END $$;
  `.execute(db)
}
