package realtime

import (
	"encoding/json"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/validation"
)

const (
	eventHandshake   = "handshake"
	eventRoomJoin    = "room:join"
	eventRoomLeave   = "room:leave"
	eventMessageSend = "message:send"
	eventPing        = "ping"

	eventAck        = "ack"
	eventRoomClosed = "room:closed"
)

type clientFrame struct {
	Event string          `json:"event"`
	Data  json.RawMessage `json:"data"`
	// AckID is returned as it was sent.
	AckID *json.RawMessage `json:"ackId"`
}

type serverFrame struct {
	Event string           `json:"event"`
	Data  any              `json:"data"`
	AckID *json.RawMessage `json:"ackId,omitempty"`
}

// parseFrame leaves the data unparsed, so that an error in it can be acknowledged.
func parseFrame(content []byte) (clientFrame, error) {
	var frame clientFrame
	if json.Unmarshal(content, &frame) != nil || frame.Event == "" {
		return frame, errMalformedFrame
	}
	if frame.AckID != nil && validation.ValidateJSONText(*frame.AckID) != nil {
		return frame, errMalformedFrame
	}
	return frame, nil
}

// decodeData applies the checks of an HTTP body to the data of a frame.
func decodeData[Data any](frame clientFrame, schema *openapi3.SchemaRef) (Data, error) {
	var data Data
	value, err := validation.ValidateJSON(frame.Data, schema.Value)
	if err != nil {
		return data, err
	}
	if err := runtime.BindJSONValue(value, &data); err != nil {
		return data, apperror.New(apitypes.ErrorCodeInvalidRequest, "data of %s is invalid: %v", frame.Event, err)
	}
	return data, nil
}

func encodeFrame(frame serverFrame) ([]byte, error) {
	content, err := json.Marshal(frame)
	if err != nil {
		return nil, fmt.Errorf("encode %s frame: %w", frame.Event, err)
	}
	return content, nil
}
