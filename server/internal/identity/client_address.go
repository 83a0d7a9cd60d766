package identity

import (
	"context"
	"net/http"
	"net/netip"
	"strings"

	"taktline/server/internal/identity/identityapi"
)

const ipv6SubnetBits = 64

type clientAddressKey struct{}

// addClientAddress is the middleware that stores the client's address for the rate limits.
func addClientAddress(next identityapi.StrictHandlerFunc, _ string) identityapi.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		address := parseClientAddress(r.RemoteAddr, r.Header.Values("X-Forwarded-For"))
		return next(context.WithValue(ctx, clientAddressKey{}, address), w, r, request)
	}
}

func getClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	return address
}

// parseClientAddress treats a private or loopback peer as a reverse proxy, and then takes the address
// that the proxy appended to forwardedFor. An IPv6 client is identified by its subnet.
func parseClientAddress(remoteAddress string, forwardedFor []string) string {
	peer, err := netip.ParseAddrPort(remoteAddress)
	if err != nil {
		return remoteAddress
	}
	address := peer.Addr().Unmap()
	if address.IsPrivate() || address.IsLoopback() {
		hops := strings.Split(strings.Join(forwardedFor, ","), ",")
		if forwarded, err := netip.ParseAddr(strings.TrimSpace(hops[len(hops)-1])); err == nil {
			address = forwarded.Unmap()
		}
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
	}
	return address.String()
}
