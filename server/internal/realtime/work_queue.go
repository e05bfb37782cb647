package realtime

import "sync"

// workQueue passes items to one consumer without blocking their producers. An item that is queued is not queued again.
type workQueue[Item comparable] struct {
	// ready receives a value when takeItems can have a result.
	ready chan struct{}

	mutex    sync.Mutex
	items    []Item
	isQueued map[Item]bool
}

func newWorkQueue[Item comparable]() *workQueue[Item] {
	return &workQueue[Item]{ready: make(chan struct{}, 1), isQueued: map[Item]bool{}}
}

func (q *workQueue[Item]) addItem(item Item) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if !q.isQueued[item] {
		q.isQueued[item] = true
		q.items = append(q.items, item)
	}
	select {
	case q.ready <- struct{}{}:
	default:
	}
}

// takeItems empties the queue, and returns its items in order.
func (q *workQueue[Item]) takeItems() []Item {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	items := q.items
	q.items = nil
	clear(q.isQueued)
	return items
}
