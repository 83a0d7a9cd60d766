// Package blackbox runs the production binary as a separate process, for benchmarks and fault tests.
package blackbox

import (
	"bufio"
	"encoding/json"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/testdb"
)

// Installation is a binary with its database and storage directory.
type Installation struct {
	DatabaseURL      string
	StorageDirectory string
	// Variables are further NAME=value settings.
	Variables  []string
	binaryPath string
	t          testing.TB
}

// Install builds cmd/taktline and creates an empty database for it.
func Install(t testing.TB) *Installation {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "taktline")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", binaryPath, "taktline/server/cmd/taktline").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return &Installation{DatabaseURL: testdb.Create(t), StorageDirectory: t.TempDir(), binaryPath: binaryPath, t: t}
}

func (i *Installation) buildCommand(subcommand, listenAddress string) *exec.Cmd {
	command := exec.Command(i.binaryPath, subcommand)
	command.Env = append(append(os.Environ(),
		"DATABASE_URL="+i.DatabaseURL,
		"STORAGE_DIRECTORY="+i.StorageDirectory,
		"LISTEN_ADDRESS="+listenAddress,
		"JWT_SECRET=a black box secret of at least 32 bytes",
		"SIGNUP_MODE=open",
	), i.Variables...)
	return command
}

// RequireInvariants runs taktline check-invariants.
func (i *Installation) RequireInvariants() {
	i.t.Helper()
	output, err := i.buildCommand("check-invariants", "").CombinedOutput()
	require.NoError(i.t, err, "%s", output)
}

// Process is a running server.
type Process struct {
	Address string
	command *exec.Cmd
	stop    sync.Once
	reading sync.WaitGroup
	// errorLines is complete once the process has stopped.
	errorLines []string
}

// Start serves on a free loopback port until the test ends.
func (i *Installation) Start() *Process { return i.StartAt("127.0.0.1:0") }

// StartAt serves on listenAddress, and returns once the server listens.
func (i *Installation) StartAt(listenAddress string) *Process {
	i.t.Helper()
	process := &Process{command: i.buildCommand("serve", listenAddress)}
	logReader, err := process.command.StderrPipe()
	require.NoError(i.t, err)
	require.NoError(i.t, process.command.Start())
	i.t.Cleanup(func() {
		process.Kill()
		if i.t.Failed() {
			i.t.Log(strings.Join(process.errorLines, "\n"))
		}
	})

	addresses := make(chan string, 1)
	process.reading.Go(func() { process.readLog(logReader, addresses) })
	process.Address = <-addresses
	require.NotEmpty(i.t, process.Address, "the server exited before listening")
	return process
}

func (p *Process) readLog(logReader io.Reader, addresses chan<- string) {
	defer close(addresses)
	for scanner := bufio.NewScanner(logReader); scanner.Scan(); {
		var entry struct{ Level, Msg, Address string }
		if err := json.Unmarshal(scanner.Bytes(), &entry); err != nil || entry.Level == "ERROR" {
			p.errorLines = append(p.errorLines, scanner.Text())
		}
		if entry.Msg == "listening" {
			addresses <- entry.Address
		}
	}
}

// GetPID returns the process id.
func (p *Process) GetPID() int { return p.command.Process.Pid }

// Kill ends the process without a graceful shutdown.
func (p *Process) Kill() {
	p.stop.Do(func() {
		_ = p.command.Process.Kill() // Fails only if the process has already exited.
		p.reading.Wait()
		_ = p.command.Wait() // Reports the signal.
	})
}
