package apitest

import (
	"cmp"
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to a service, so that a test can cause an outage without stopping the service.
type Proxy struct {
	// URL is the service's URL with the proxy's address.
	URL string

	mutex sync.Mutex
	// availability is the context of every forwarded connection. It is cancelled during an outage.
	availability context.Context
	cancel       context.CancelFunc
	connections  sync.WaitGroup
}

// NewProxy starts a proxy that stops with the test. defaultPort applies when serviceURL has none.
func NewProxy(t testing.TB, serviceURL, defaultPort string) *Proxy {
	t.Helper()
	parsed, err := url.Parse(serviceURL)
	require.NoError(t, err)
	serviceAddress := net.JoinHostPort(parsed.Hostname(), cmp.Or(parsed.Port(), defaultPort))

	listener := ListenOnLoopback(t)
	parsed.Host = listener.Addr().String()
	proxy := &Proxy{URL: parsed.String()}
	proxy.EndOutage()
	t.Cleanup(func() {
		assert.NoError(t, listener.Close())
		proxy.StartOutage()
	})

	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.mutex.Lock()
			availability := proxy.availability
			proxy.connections.Go(func() { forwardConnection(availability, client, serviceAddress) })
			proxy.mutex.Unlock()
		}
	}()
	return proxy
}

// StartOutage closes every connection, and each new one.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancel()
	p.connections.Wait()
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.availability, p.cancel = context.WithCancel(context.Background())
}

func forwardConnection(ctx context.Context, client net.Conn, serviceAddress string) {
	defer client.Close()
	ctx, disconnect := context.WithCancelCause(ctx)
	defer disconnect(nil)

	service, err := new(net.Dialer).DialContext(ctx, "tcp", serviceAddress)
	if err != nil {
		return
	}
	defer service.Close()
	copyUntilClosed := func(destination, source net.Conn) {
		_, err := io.Copy(destination, source)
		disconnect(err)
	}
	go copyUntilClosed(service, client)
	go copyUntilClosed(client, service)
	<-ctx.Done()
}
