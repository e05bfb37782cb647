package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
)

// Password is the password of every user that this package creates.
const Password = "correct horse battery"

// RawBody is a request body that is sent as it is. Any other body is encoded as JSON.
type RawBody struct {
	ContentType string
	Content     io.Reader
}

// Client sends requests as one user, and validates each response against the contract.
type Client struct {
	User         apitypes.User
	Principal    account.Principal
	RefreshToken string
	// Header is added to each request.
	Header http.Header

	server         *Server
	mutex          sync.Mutex
	accessToken    string
	tokenExpiresAt time.Time
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s, Header: http.Header{}}
}

// MustCreateDriver registers a driver named Dana Driver. Each of options can change the registration.
func (s *Server) MustCreateDriver(t testing.TB, options ...func(*apitypes.RegisterRequest)) *Client {
	t.Helper()
	request := apitypes.RegisterRequest{Email: generateAddress(), Password: Password, DisplayName: "Dana Driver"}
	for _, applyOption := range options {
		applyOption(&request)
	}
	return s.newClient(t, Decode[apitypes.Session](t, s.NewAnonymousClient().Post(t, "/auth/register", request)))
}

// MustCreateOperator creates and signs in an operator named Olga Operator.
func (s *Server) MustCreateOperator(t testing.TB) *Client {
	t.Helper()
	operator, err := s.Accounts.CreateOperator(t.Context(), generateAddress(), "Olga Operator", Password)
	require.NoError(t, err)
	return s.MustLogIn(t, operator)
}

// MustLogIn starts another session of user, and returns a client that sends its requests to this replica.
func (s *Server) MustLogIn(t testing.TB, user apitypes.User) *Client {
	t.Helper()
	request := apitypes.LoginRequest{Email: user.Email, Password: Password}
	return s.newClient(t, Decode[apitypes.Session](t, s.NewAnonymousClient().Post(t, "/auth/login", request)))
}

func (s *Server) newClient(t testing.TB, session apitypes.Session) *Client {
	t.Helper()
	principal, err := s.Accounts.Authenticate(t.Context(), session.AccessToken)
	require.NoError(t, err)
	return &Client{
		User: session.User, Principal: principal, RefreshToken: session.RefreshToken, Header: http.Header{},
		server: s, accessToken: session.AccessToken, tokenExpiresAt: principal.ExpiresAt,
	}
}

func generateAddress() string {
	return uuid.NewString() + "@example.com"
}

// GetAccessToken returns the client's token, refreshing it if the fake clock has passed its expiry.
func (c *Client) GetAccessToken(t testing.TB) string {
	t.Helper()
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if now := c.server.Clock.Now(); !now.Before(c.tokenExpiresAt) {
		session, err := c.server.Accounts.RefreshSession(t.Context(), c.RefreshToken)
		require.NoError(t, err)
		c.accessToken = session.AccessToken
		c.tokenExpiresAt = now.Add(account.AccessTokenLifetime).Truncate(time.Second)
	}
	return c.accessToken
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Post sends a POST request. body can be nil.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil)
}

// Send sends a request with any method.
func (c *Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	rawBody := encodeBody(t, body)
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, rawBody.Content)
	require.NoError(t, err)
	if rawBody.ContentType != "" {
		request.Header.Set("Content-Type", rawBody.ContentType)
	}
	if c.RefreshToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.GetAccessToken(t))
	}
	maps.Copy(request.Header, c.Header)

	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content}
	requireContractResponse(t, request, response)
	return response
}

func encodeBody(t testing.TB, body any) RawBody {
	t.Helper()
	if rawBody, isRaw := body.(RawBody); isRaw || body == nil {
		return rawBody
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return RawBody{ContentType: "application/json", Content: bytes.NewReader(encoded)}
}
