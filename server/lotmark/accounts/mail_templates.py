"""Subject and body of each mail, by template name and language."""

MAIL_TEMPLATES: dict[str, dict[str, tuple[str, str]]] = {
    "signup_code": {
        "en": (
            "Your Lotmark sign-up code",
            "Enter this code in Lotmark to create your account:\n\n{code}\n\n"
            "It works once, for {minutes} minutes. If you did not ask for it, ignore this message.",
        ),
        "vi": (
            "Mã đăng ký Lotmark của bạn",
            "Nhập mã này vào Lotmark để tạo tài khoản:\n\n{code}\n\n"
            "Mã chỉ dùng được một lần, trong {minutes} phút. Nếu bạn không yêu cầu mã, hãy bỏ qua thư này.",
        ),
    },
    "signup_notice": {
        "en": (
            "You already have a Lotmark account",
            "Someone asked to create a Lotmark account with this address, but it already has one.\n\n"
            'Sign in with your password, or tap "Forgot password?" to choose a new one.',
        ),
        "vi": (
            "Bạn đã có tài khoản Lotmark",
            "Có người yêu cầu tạo tài khoản Lotmark bằng địa chỉ này, nhưng địa chỉ này đã có tài khoản.\n\n"
            'Hãy đăng nhập bằng mật khẩu của bạn, hoặc chạm "Quên mật khẩu?" để đặt mật khẩu mới.',
        ),
    },
    "reset_code": {
        "en": (
            "Your Lotmark password reset code",
            "Enter this code in Lotmark to set a new password:\n\n{code}\n\n"
            "It works once, for {minutes} minutes. If you did not ask for it, ignore this message: "
            "your password stays the same.",
        ),
        "vi": (
            "Mã đặt lại mật khẩu Lotmark của bạn",
            "Nhập mã này vào Lotmark để đặt mật khẩu mới:\n\n{code}\n\n"
            "Mã chỉ dùng được một lần, trong {minutes} phút. Nếu bạn không yêu cầu mã, hãy bỏ qua thư này: "
            "mật khẩu của bạn vẫn giữ nguyên.",
        ),
    },
    "reset_notice": {
        "en": (
            "No Lotmark account uses this address",
            "Someone asked to reset a Lotmark password for this address, but it has no account.\n\n"
            "If that was you, try the address that you signed up with, or create a free account.",
        ),
        "vi": (
            "Không có tài khoản Lotmark nào dùng địa chỉ này",
            "Có người yêu cầu đặt lại mật khẩu Lotmark cho địa chỉ này, nhưng địa chỉ này chưa có tài khoản.\n\n"
            "Nếu đó là bạn, hãy thử địa chỉ bạn đã dùng để đăng ký, hoặc tạo tài khoản miễn phí.",
        ),
    },
}
