SELECT format('document %s has %s current revisions among %s, the highest of which is %s',
              first_revision_id, count(*) FILTER (WHERE status = 'current'), count(*), max(revision))
FROM documents
GROUP BY first_revision_id
HAVING count(*) FILTER (WHERE status = 'current') <> 1
    OR max(revision) FILTER (WHERE status = 'current') <> count(*)
