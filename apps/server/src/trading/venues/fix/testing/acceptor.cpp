// QuickFIX as a broker's end of a session. It keeps the session and checks every message against the dictionary.
// Requests go to standard output, one to a line, and each line of standard input is sent as a reply.
#include <iostream>
#include <quickfix/Application.h>
#include <quickfix/DataDictionary.h>
#include <quickfix/FileStore.h>
#include <quickfix/Session.h>
#include <quickfix/SessionSettings.h>
#include <quickfix/SocketAcceptor.h>

class Relay : public FIX::NullApplication {
  void fromApp(const FIX::Message &message, const FIX::SessionID &) throw() override {
    std::cout << message.toString() << std::endl;
  }

  // Shows what QuickFIX itself found wrong, which is a reject that names a tag.
  void toAdmin(FIX::Message &message, const FIX::SessionID &) override {
    const std::string type = message.getHeader().getField(FIX::FIELD::MsgType);
    if (type == FIX::MsgType_Reject && message.isSetField(FIX::FIELD::RefTagID))
      std::cerr << message.toString() << std::endl;
  }
};

int main(int, char **arguments) {
  const FIX::SessionSettings settings(arguments[1]);
  const FIX::DataDictionary dictionary(settings.get().getString(FIX::DATA_DICTIONARY));
  Relay relay;
  FIX::FileStoreFactory store(settings);
  FIX::SocketAcceptor acceptor(relay, store, settings);
  acceptor.start();
  std::cerr << "ready\n";
  for (std::string line; std::getline(std::cin, line);) {
    FIX::Message reply(line, dictionary);
    dictionary.validate(reply);
    FIX::Session::sendToTarget(reply);
  }
  acceptor.stop(true);
}
