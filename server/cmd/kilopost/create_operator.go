package main

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/urfave/cli/v3"
	"golang.org/x/term"

	"kilopost/server/internal/application"
)

const byteOrderMark = "\uFEFF"

func createOperator(ctx context.Context, command *cli.Command, app *application.Application) error {
	password, err := readPassword(command.Root().Reader)
	if err != nil {
		return fmt.Errorf("read password from standard input: %w", err)
	}
	operator, err := app.Handlers.Accounts.CreateOperator(ctx, command.String("email"), command.String("name"), password)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.Root().Writer, "Created the dispatcher account %s\n", operator.Email)
	return err
}

// readPassword returns the first line of input. A terminal gets a prompt and does not echo.
func readPassword(input io.Reader) (string, error) {
	if file, isFile := input.(*os.File); isFile && term.IsTerminal(int(file.Fd())) {
		fmt.Fprint(os.Stderr, "Password: ")
		defer fmt.Fprintln(os.Stderr)
		password, err := term.ReadPassword(int(file.Fd()))
		return string(password), err
	}
	lines := bufio.NewScanner(input)
	lines.Scan()
	return strings.TrimPrefix(lines.Text(), byteOrderMark), lines.Err()
}
