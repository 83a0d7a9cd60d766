package apptest

import (
	"time"

	"github.com/stretchr/testify/require"
)

const (
	jobTimeout      = 30 * time.Second
	jobPollInterval = 20 * time.Millisecond
)

// WaitForJob waits until a job of the given kind satisfies condition, an SQL expression on river_job.
func (s *Server) WaitForJob(kind, condition string) {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var exists bool
		err := s.DB.Pool.QueryRow(s.t.Context(), "SELECT EXISTS (SELECT FROM river_job WHERE kind = $1 AND "+condition+")", kind).Scan(&exists)
		return err == nil && exists
	}, jobTimeout, jobPollInterval, "no job %s with %s", kind, condition)
}

// SkipToLastAttempt makes the next attempt of every queued job its last. Call it before StartBackground.
func (s *Server) SkipToLastAttempt() {
	s.t.Helper()
	_, err := s.DB.Pool.Exec(s.t.Context(), "UPDATE river_job SET attempt = max_attempts - 1")
	require.NoError(s.t, err)
}
