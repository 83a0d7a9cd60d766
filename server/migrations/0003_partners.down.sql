DROP TABLE partner_notes, partners;
